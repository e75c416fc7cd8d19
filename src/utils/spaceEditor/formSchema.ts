import type { ParseKeys } from 'i18next';
import { z } from 'zod/v3';

import { type AvailabilityRule, countWeeklyMinutes } from './availability';
import type { SpaceFormValues } from './formValues';

import type { Listing } from '@/services/ownedSpaceService';
import { parseHundredths } from '@/utils/decimalInput';
import { getUploadIds, type UploadFile } from '@/utils/uploadFile';

export const LIMITS = { title: 80, address: 200, text: 1000, photos: 10, documents: 5 };

// The shortest booking.
const MIN_WEEKLY_MINUTES = 60;

function buildTextSchema(message: ParseKeys) {
  return z.string().trim().min(1, message);
}

/** A number from 1 to `max` as typed, converted to hundredths. An empty field gives `null`. */
function buildDecimalSchema(max: number, message: ParseKeys) {
  return z
    .string()
    .trim()
    .refine((text) => {
      const value = parseHundredths(text);
      return text === '' || (value !== null && value >= 100 && value <= max * 100);
    }, message)
    .transform(parseHundredths);
}

function buildFilesSchema(message: ParseKeys) {
  return z
    .custom<UploadFile[]>()
    .refine((files) => files.length > 0, message)
    .transform(getUploadIds);
}

/** Validates the wizard's fields and converts them to the request body. */
export const spaceFormSchema: z.ZodType<Listing, z.ZodTypeDef, SpaceFormValues> = z
  .object({
    address: buildTextSchema('spaceEditor.invalid.address'),
    position: z
      .object({ lat: z.number(), lon: z.number() })
      .nullable()
      .pipe(
        z.object({ lat: z.number(), lon: z.number() }, { message: 'spaceEditor.invalid.position' })
      ),
    title: buildTextSchema('spaceEditor.invalid.title'),
    type: z.custom<SpaceFormValues['type']>(),
    evCharging: z.boolean(),
    maxHeight: buildDecimalSchema(10, 'spaceEditor.invalid.heightOrWidth'),
    length: buildDecimalSchema(30, 'spaceEditor.invalid.length'),
    width: buildDecimalSchema(10, 'spaceEditor.invalid.heightOrWidth'),
    rules: z.string().trim(),
    accessInfo: buildTextSchema('spaceEditor.invalid.accessInfo'),
    pricePerHour: buildDecimalSchema(10_000, 'spaceEditor.invalid.pricePerHour').pipe(
      z.number({ message: 'spaceEditor.invalid.pricePerHour' })
    ),
    pricePerDay: buildDecimalSchema(100_000, 'spaceEditor.invalid.pricePerDay'),
    instantBooking: z.boolean(),
    availability: z
      .custom<AvailabilityRule[]>()
      .refine(
        (rules) => countWeeklyMinutes(rules) >= MIN_WEEKLY_MINUTES,
        'spaceEditor.invalid.availability'
      ),
    photos: buildFilesSchema('spaceEditor.invalid.photos'),
    documents: buildFilesSchema('spaceEditor.invalid.documents'),
  })
  .transform(({ position, maxHeight, length, width, photos, documents, ...fields }) => ({
    ...fields,
    ...position,
    maxHeightCm: maxHeight,
    lengthCm: length,
    widthCm: width,
    photoIds: photos,
    documentIds: documents,
  }));
