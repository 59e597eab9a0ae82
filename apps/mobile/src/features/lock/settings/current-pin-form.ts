import { pinTextSchema } from '@pos/domain';
import { z } from 'zod';

export const currentPinFormSchema = z.object({ currentPin: pinTextSchema });
