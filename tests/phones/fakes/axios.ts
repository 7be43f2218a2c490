import { createMemoryServer } from "@/services/sync/memorySyncApi";
import { fakeNetwork } from "./@react-native-community__netinfo";

// The real axios, in the build that phones get, with the in-memory server in place of the network.
const axios = require("axios/dist/browser/axios.cjs");

export const fakeApi = {
  server: createMemoryServer(),
  requests: [],
  /** Answers for more routes, by a name such as "POST /auth/reset". Throw a RequestFailure to refuse. */
  routes: {}
};

function answer(route, token, { params, data }) {
  const api = fakeApi.server.connect(token);
  const routes = {
    "GET /sync": () => api.pull(params),
    "POST /sync": api.push,
    "POST /auth/login": api.login,
    "POST /auth/logout": () => void fakeApi.server.endSession(token),
    ...fakeApi.routes
  };
  return routes[route](data && JSON.parse(data));
}

axios.defaults.adapter = async (config) => {
  const route = `${config.method.toUpperCase()} ${config.url}`;
  const token = config.headers.get("Authorization")?.replace("Bearer ", "");
  fakeApi.requests.push({ route, token, body: config.data, timeout: config.timeout });
  try {
    if (!fakeNetwork.isConnected) throw new Error("Network Error");
    const data = await answer(route, token, config);
    return { status: data === undefined ? 204 : 200, headers: {}, data };
  } catch ({ status, message }) {
    const response = status && { status, headers: {}, data: { message } };
    throw new axios.AxiosError(message, undefined, config, undefined, response);
  }
};

export default axios;
export const { isAxiosError } = axios;

export function reset() {
  process.env.EXPO_PUBLIC_API_URL = "https://api.example.test";
  Object.assign(fakeApi, { server: createMemoryServer(), requests: [], routes: {} });
}
