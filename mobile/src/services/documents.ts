export type DocumentServices = object;
