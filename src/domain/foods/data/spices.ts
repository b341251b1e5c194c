export const SPICES = `
salt | Salz | salt
black_pepper | Pfeffer | pepper
`;
