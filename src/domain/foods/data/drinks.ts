export const DRINKS = `
tap_water | Wasser | water
`;
