// The ports that the runner needs; packages/server/dev/ports.py has the full table.
export const PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 0);

export interface StackPorts {
  api: number;
  feedStub: number;
  identityProvider: number;
  metro: number;
  preview: number;
}

export function getPorts(offset: number): StackPorts {
  return {
    api: 8000 + offset,
    feedStub: 9700 + offset,
    identityProvider: 9400 + offset,
    metro: 8081 + offset,
    preview: 5183 + offset,
  };
}

export function getLocalUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
