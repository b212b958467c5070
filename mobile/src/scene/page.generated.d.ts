/** The 3D view as one HTML page, which `mobile/scripts/buildScene.ts` bundles from this folder. */
export declare const scenePage: string;
