/** The region in which the functions run and in which the app calls them. */
export const FUNCTIONS_REGION = 'europe-west3';
