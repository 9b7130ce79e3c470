/** Outside a secure context a browser offers neither encryption nor the camera. */
export const insecureAddress: string | null = window.isSecureContext ? null : window.location.href;
