export const DAIRY_EGGS = `
egg | Ei(er) | egg(s)
milk | Milch | milk
butter | Butter | butter
`;
