export type RoofServices = object;
