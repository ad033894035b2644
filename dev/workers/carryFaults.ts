import { transferHandlers } from 'comlink';
import { type Fault, messageOf, UnreadableFile } from '../../src/rules/faults';

interface Carried {
  message: string;
  fault?: Fault;
}

// An error loses its class between threads, so both sides load this handler.
const thrown = transferHandlers.get('throw');
if (thrown) {
  transferHandlers.set('throw', {
    canHandle: thrown.canHandle,
    serialize: ({ value }: { value: unknown }) => [
      {
        message: messageOf(value),
        fault: value instanceof UnreadableFile ? value.fault : undefined,
      } satisfies Carried,
      [],
    ],
    deserialize({ message, fault }: Carried) {
      throw fault ? new UnreadableFile(fault) : new Error(message);
    },
  });
}
