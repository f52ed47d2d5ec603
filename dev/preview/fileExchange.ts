import type { FileExchange } from 'frontend/services/fileExchange';

export const fileExchange: FileExchange = {};
