/** A page cannot open the browser's settings. */
export async function openCameraSettings(): Promise<string | null> {
  return 'Click the icon to the left of the address at the top of the browser, set Camera to Allow, then choose Try again. Check too that a camera is connected.';
}
