// Settings of the development tools. Each has a default and an environment variable.
import path from 'node:path';

export const projectDirectory = path.resolve(__dirname, '../..');
export const serverDirectory = path.join(projectDirectory, 'server');
export const outputDirectory = path.join(projectDirectory, 'output');
export const pythonPath = path.join(serverDirectory, '.venv/bin/python');

export const databaseUrl = process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/skillyard';
export const apiPort = Number(process.env.PORT ?? 8000);
export const previewPort = Number(process.env.PREVIEW_PORT ?? apiPort + 1);
export const metroPort = Number(process.env.RCT_METRO_PORT ?? 8081);

export function getLocalUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
