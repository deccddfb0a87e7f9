export const apiUrl: string = import.meta.env.VITE_API_URL;

/** Calls a route under /dev: a POST when `body` is given, else a GET. */
export const callDevRoute = async <Result>(path: string, body?: object): Promise<Result> => {
  const response = await fetch(
    `${apiUrl}/dev/${path}`,
    body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`call dev route: path=${path} status=${response.status}`);
  }
  return response.json();
};
