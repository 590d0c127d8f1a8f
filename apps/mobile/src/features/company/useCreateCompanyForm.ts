import { useQueryClient } from "@tanstack/react-query";
import { createCompanySchema } from "@tidyshift/domain/schemas/companies";
import {
  countrySchema,
  timezoneSchema,
} from "@tidyshift/domain/schemas/fields";
import { useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { readResponse } from "../../api/api-client";
import { ACCOUNT_QUERY_KEY } from "../../auth/account-query";
import { useSession } from "../../auth/auth-context";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useSaveRecord } from "../../forms/useSaveRecord";
import { useZodForm } from "../../forms/useZodForm";
import { useLanguage } from "../../i18n/language";
import { usePorts } from "../../ports/ports";
import { DEFAULT_CURRENCY } from "./currencies";

const formSchema = z.object({
  name: createCompanySchema.shape.name,
  ownerName: createCompanySchema.shape.ownerName.unwrap(),
  region: createCompanySchema.pick({
    currency: true,
    timezone: true,
    defaultLanguage: true,
  }),
});
export type CreateCompanyValues = z.infer<typeof formSchema>;

interface CreateCompanyOptions {
  ownerName?: string;
  onCreated?: (companyId: string) => void;
}

export function useCreateCompanyForm({
  ownerName = "",
  onCreated,
}: CreateCompanyOptions = {}): {
  form: UseFormReturn<CreateCompanyValues>;
  submitForm: () => void;
} {
  const { generateId, getDeviceLocale } = usePorts();
  const { api } = useSession();
  const { language } = useLanguage();
  const queryClient = useQueryClient();
  const [id] = useState(generateId);
  const [{ currency, timezone, country }] = useState(getDeviceLocale);

  const form = useZodForm(formSchema, {
    name: "",
    ownerName,
    region: {
      currency: currency ?? DEFAULT_CURRENCY,
      timezone: timezoneSchema.safeParse(timezone).data ?? "UTC",
      defaultLanguage: language,
    },
  });
  const saveCompany = useSaveRecord<CreateCompanyValues, unknown>({
    isNew: true,
    create({ region, ...names }) {
      // A phone's region can also be an area such as "419", Latin America.
      const deviceCountry = countrySchema.safeParse(country).data;
      return readResponse(
        api.POST("/v1/companies", {
          body: { id, ...names, ...region, deviceCountry },
        }),
      );
    },
    async update(values) {
      const params = { path: { companyId: id } };
      await readResponse(
        api.PATCH("/v1/companies/{companyId}", {
          params,
          body: { name: values.name, ...values.region },
        }),
      );
      await readResponse(
        api.PATCH("/v1/companies/{companyId}/profile", {
          params,
          body: { name: values.ownerName },
        }),
      );
    },
  });
  const submitForm = useFormSubmit(form, async (values) => {
    await saveCompany(values, {});
    queryClient.setQueryData(
      ACCOUNT_QUERY_KEY,
      await readResponse(api.GET("/v1/me")),
    );
    onCreated?.(id);
  });
  return { form, submitForm };
}
