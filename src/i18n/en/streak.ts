export const streak = {};
