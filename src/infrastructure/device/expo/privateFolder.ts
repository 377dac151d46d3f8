/** Inside the app's documents. The iOS build marks it as excluded from backups at each launch. */
export const PRIVATE_FOLDER = 'private';
