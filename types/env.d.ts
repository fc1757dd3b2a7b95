/** Build configuration that react-native-dotenv inlines from the environment or from `.env` files. */
declare module '@env' {
  export const API_URL: string;
}
