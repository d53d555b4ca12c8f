import axios, {type AxiosInstance} from 'axios';

const TIMEOUT_MS = 15_000;

/** The client for our own server. */
export function createBackend(baseURL: string, token?: string): AxiosInstance {
  const headers = token ? {Authorization: `Bearer ${token}`} : {};
  return axios.create({baseURL, headers, timeout: TIMEOUT_MS});
}
