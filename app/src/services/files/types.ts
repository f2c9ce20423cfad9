export interface PickedFile {
  name: string;
  /** In bytes, where the system tells. */
  size?: number;
  read(): Promise<Uint8Array>;
}

/** The part of reading and saving files that differs between a phone and a browser. */
export interface DeviceFiles {
  /** None if the user backs out. */
  pick(multiple: boolean): Promise<PickedFile[]>;
  /** Hands the text to the user: the share sheet on a phone, a download in a browser. */
  save(name: string, text: string, mimeType: string): Promise<void>;
}
