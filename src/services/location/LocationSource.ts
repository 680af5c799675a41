export type LocationSource = object;
