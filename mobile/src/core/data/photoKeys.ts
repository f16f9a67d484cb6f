import { field } from '@broodbook/domain/records'
import { z } from 'zod'

/** For a form. It has no limit, since a record with photos from two phones may hold over ten. */
export const photoKeysSchema = z.array(field.id)
