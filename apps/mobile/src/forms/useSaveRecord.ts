import { useRef } from "react";
import { isPermanentRejection } from "../api/api-error";

interface SaveRequests<Values, Saved> {
  isNew: boolean;
  create: (values: Values) => Promise<Saved>;
  update: (changes: Partial<Values>) => Promise<Saved>;
}

/** Returns the function that saves a form's `values`: a create for a new record, and otherwise an update with `changes`. */
export function useSaveRecord<Values, Saved>({
  isNew,
  create,
  update,
}: SaveRequests<Values, Saved>): (
  values: Values,
  changes: Partial<Values>,
) => Promise<Saved> {
  const mayExistRef = useRef(false);

  return async (values, changes) => {
    if (!isNew) {
      return update(changes);
    }
    try {
      const record = await create(values);
      // If an earlier attempt reached the server, the repeated create returned that attempt's values.
      return mayExistRef.current ? await update(values) : record;
    } catch (error) {
      mayExistRef.current ||= !isPermanentRejection(error);
      throw error;
    }
  };
}
