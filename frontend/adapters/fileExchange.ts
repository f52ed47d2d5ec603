import type { FileExchange } from '../services/fileExchange';

export const fileExchange: FileExchange = {};
