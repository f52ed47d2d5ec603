export type FileExchange = object;
