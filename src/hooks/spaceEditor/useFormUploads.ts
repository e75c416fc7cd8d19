import { useWatch } from 'react-hook-form';

import { AS_USER_INPUT, type SpaceForm } from './useSpaceForm';

import { type Uploads, useUploads } from '@/hooks/uploads/useUploads';
import { LIMITS } from '@/utils/spaceEditor/formSchema';

const PURPOSES = { photos: 'spacePhoto', documents: 'spaceDocument' } as const;

export function useFormUploads(form: SpaceForm, name: keyof typeof PURPOSES): Uploads {
  return useUploads({
    purpose: PURPOSES[name],
    limit: LIMITS[name],
    files: useWatch({ control: form.control, name }),
    setFiles: (update) => form.setValue(name, update(form.getValues(name)), AS_USER_INPUT),
  });
}
