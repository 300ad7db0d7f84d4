/** Sends JSON requests from the test process, and throws for any status other than 2xx. */
export class JsonClient {
  constructor(
    private readonly baseUrl: string,
    private readonly token?: string,
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest('GET', path);
  }

  post<Result>(path: string, body: object = {}): Promise<Result> {
    return this.sendRequest('POST', path, body);
  }

  patch<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest('PATCH', path, body);
  }

  delete(path: string): Promise<void> {
    return this.sendRequest('DELETE', path);
  }

  private async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const headers = new Headers({ 'Content-Type': 'application/json' });
    if (this.token) headers.set('Authorization', `Bearer ${this.token}`);

    const response = await fetch(this.baseUrl + path, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }
}
