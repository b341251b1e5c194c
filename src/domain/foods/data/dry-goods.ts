export const DRY_GOODS = `
flour | Mehl | flour
sugar | Zucker | sugar
rice | Reis | rice
olive_oil | Olivenöl | olive oil
`;
