export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

/** Each method that returns photos returns none when the user cancels. */
export interface PhotoPicker {
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<PickedPhoto[]>;
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /** Returns the result of a picker that was open when Android ended the app. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
}
