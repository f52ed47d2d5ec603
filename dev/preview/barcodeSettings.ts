/** Set this localStorage key to "denied" to preview a refused camera. */
export const CAMERA_PERMISSION_KEY = 'preview:cameraPermission';
export const SAMPLE_UPC_A = '036000291452';
