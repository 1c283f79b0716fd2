// A JSON client for arranging test data; every status of 400 or above throws.
import { API_URL } from './stack.ts';

export class ApiClient {
  constructor(
    private readonly token?: string,
    private readonly baseUrl = API_URL
  ) {}

  get<Result>(
    path: string,
    query: Record<string, string> = {}
  ): Promise<Result> {
    return this.send('GET', `${path}?${new URLSearchParams(query)}`);
  }

  post<Result>(path: string, body?: object): Promise<Result> {
    return this.send('POST', path, body);
  }

  put<Result>(path: string, body: object): Promise<Result> {
    return this.send('PUT', path, body);
  }

  patch<Result>(path: string, body: object): Promise<Result> {
    return this.send('PATCH', path, body);
  }

  delete(path: string): Promise<void> {
    return this.send('DELETE', path);
  }

  private async send<Result>(
    method: string,
    path: string,
    body?: object
  ): Promise<Result> {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        // A clock jump expires Daphne's idle timeout, which closes a kept-alive connection.
        Connection: 'close',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return (text ? JSON.parse(text) : undefined) as Result;
  }
}

/** Reaches the endpoints under /dev, which need no token. */
export const devApi = new ApiClient();
