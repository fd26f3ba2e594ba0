import { looksAt } from './looks';
import { loadNetworks, type Networks } from './networks';
import type { Circumstances, Reader, Reading } from './reading';
import type { Transcript } from './transcribe';
import { bestGuesses, settled } from './verdict';

export type { Box, Circumstances, Figure, FoundProblem, Reader, Reading, Span } from './reading';

async function read(networks: Networks, image: Uint8Array, circumstances?: Circumstances): Promise<Reading> {
  const transcripts: Transcript[] = [];
  for await (const transcript of looksAt(networks, image)) {
    circumstances?.signal?.throwIfAborted();
    transcripts.push(transcript);
    const reading = settled(transcripts, circumstances);
    if (reading) return reading;
  }
  return bestGuesses(transcripts, circumstances);
}

export async function loadReader(): Promise<Reader> {
  const networks = await loadNetworks();
  return { read: (image, circumstances) => read(networks, image, circumstances) };
}
