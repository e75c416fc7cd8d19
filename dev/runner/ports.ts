export const END_TO_END_PORTS = {
  api: Number(process.env.E2E_API_PORT ?? 8100),
  preview: Number(process.env.E2E_PREVIEW_PORT ?? 8182),
};

/** `https` when the tests run against the production topology. */
export const END_TO_END_API_PROTOCOL = process.env.E2E_API_PROTOCOL ?? 'http';
