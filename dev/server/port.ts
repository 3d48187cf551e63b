const DEFAULT_PORT = 8081;

export function getServerPort(): number {
  return Number(process.env.PORT ?? DEFAULT_PORT);
}
