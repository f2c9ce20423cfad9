declare const firebaseFiles: { android?: string; ios?: string };
export = firebaseFiles;
