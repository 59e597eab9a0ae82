import { z } from 'zod';

/** Refers to the immutable JPEG file `<id>.jpg`. The id is a UUID, so it is safe in a file path. */
export const imageSchema = z.object({ id: z.uuid(), width: z.int().positive(), height: z.int().positive() });

export type ImageReference = z.infer<typeof imageSchema>;
