/** The addresses that a client needs. The preview reads them from /config.json. */
export interface ClientConfig {
  apiUrl: string;
  issuer: string;
  clientId: string;
}
