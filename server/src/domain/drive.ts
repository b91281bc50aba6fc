/** Where the server sends the browser after Google's consent page, with `code` and `state`. */
export const DRIVE_RETURN_URL = 'vitrine://drive-authorization';
