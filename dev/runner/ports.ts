export const END_TO_END_PORTS = {
  api: Number(process.env.E2E_API_PORT ?? 8100),
  preview: Number(process.env.E2E_PREVIEW_PORT ?? 8182),
};
