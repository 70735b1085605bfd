import { UNREADABLE_MESSAGE } from '@core/contract/drillFiles';
import { UnreadableFile } from '@core/pyware/refusal';
import { RefusedChange } from '@core/show/show';

/** A request that is turned down. The message is for the user. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export const UNREADABLE_STATUS = 422;

export const unreadable = (cause: string): Refusal =>
  new Refusal(UNREADABLE_STATUS, `${UNREADABLE_MESSAGE}\n${cause}`);

export const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code;

/** The refusal that an error stands for, unless it is a fault of the server's own. */
export function refusalFor(error: unknown): Refusal | undefined {
  if (error instanceof UnreadableFile) {
    return unreadable(error.message);
  }
  if (error instanceof RefusedChange) {
    return new Refusal(409, error.message);
  }
  if (codeOf(error) === 'ENOSPC' || codeOf(error) === 'EDQUOT') {
    return new Refusal(
      507,
      "The server's storage is full. Tell whoever runs it, then try again.",
    );
  }
  return error instanceof Refusal ? error : undefined;
}

/** Throws again whatever is not a library's complaint about the bytes that it was given. */
export function rethrowUnlessMalformed(error: unknown): void {
  if (error instanceof Refusal || (error as NodeJS.ErrnoException).syscall) {
    throw error;
  }
}
