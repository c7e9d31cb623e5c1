/** The media store, as the server needs it. */
export interface MediaEraser {
  /** Removes these files of a member's, or with no keys all of them. Other members' files stay. */
  removeUploads(uploaderId: string, keys?: string[]): Promise<void>;
}
