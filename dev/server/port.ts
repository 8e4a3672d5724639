export const PORT = Number(process.env.PORT ?? 8081);
