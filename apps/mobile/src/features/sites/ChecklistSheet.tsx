import { MAX_CHECKLIST_ITEMS } from "@tidyshift/domain/limits";
import { shortTextSchema } from "@tidyshift/domain/schemas/fields";
import { reportRule } from "@tidyshift/domain/schemas/validation-rules";
import ArrowUpDownIcon from "lucide-react-native/icons/arrow-up-down";
import InfoIcon from "lucide-react-native/icons/info";
import PlusIcon from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { FormSheet } from "../../forms/FormSheet";
import { useFormSubmit } from "../../forms/useFormSubmit";
import { useZodForm } from "../../forms/useZodForm";
import { Button } from "../../ui/Button";
import { FilterChip } from "../../ui/FilterChip";
import { IconText } from "../../ui/IconText";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { Text } from "../../ui/Text";
import { ChecklistTaskRow } from "./ChecklistTaskRow";

const formSchema = z.object({
  tasks: z
    .array(z.object({ label: shortTextSchema }))
    .superRefine((tasks, context) => {
      const labels = tasks.map(({ label }) => label);
      for (const [index, label] of labels.entries()) {
        if (label !== "" && labels.indexOf(label) < index) {
          context.addIssue({
            code: "custom",
            ...reportRule("duplicate_value"),
            path: [index, "label"],
          });
        }
      }
    }),
});

interface ChecklistSheetProps {
  labels: string[];
  onChange: (labels: string[]) => void;
  onClose: () => void;
}

export function ChecklistSheet({
  labels,
  onChange,
  onClose,
}: ChecklistSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isReordering, setIsReordering] = useState(false);
  const form = useZodForm(formSchema, {
    tasks: (labels.length > 0 ? labels : [""]).map((label) => ({ label })),
  });
  const { fields, insert, remove, move } = useFieldArray({
    control: form.control,
    name: "tasks",
  });
  const canAddTask = fields.length < MAX_CHECKLIST_ITEMS;
  const submitForm = useFormSubmit(form, ({ tasks }) => {
    onClose();
    onChange(tasks.map(({ label }) => label).filter((label) => label !== ""));
    return Promise.resolve();
  });

  function insertTask(index: number): void {
    if (canAddTask) {
      insert(index, { label: "" });
    }
  }

  return (
    <FormSheet
      title={t("sites.checklist.title")}
      isDirty={form.formState.isDirty}
      footer={<Button label={t("common.done")} onPress={submitForm} />}
      onClose={onClose}
    >
      <Text variant="bodySmall" color="textSecondary">
        {t("sites.checklist.hint")}
      </Text>
      {fields.length > 1 && (
        <View style={styles.toolbar}>
          <FilterChip
            label={t("sites.checklist.reorder")}
            icon={ArrowUpDownIcon}
            isSelected={isReordering}
            onPress={() => setIsReordering(!isReordering)}
          />
        </View>
      )}
      <ListGroup inset="badge" isOutlined>
        {fields.map(({ id }, index) => (
          <ChecklistTaskRow
            key={id}
            control={form.control}
            index={index}
            isLast={index === fields.length - 1}
            isReordering={isReordering}
            onSubmit={() => insertTask(index + 1)}
            onMove={(newIndex) => move(index, newIndex)}
            onRemove={() => remove(index)}
          />
        ))}
        {canAddTask && (
          <ListRow
            leading={<IconTile icon={PlusIcon} size={28} />}
            title={t("sites.checklist.add")}
            variant="action"
            onPress={() => insertTask(fields.length)}
          />
        )}
      </ListGroup>
      {!canAddTask && (
        <IconText icon={InfoIcon}>
          {t("validation.tooBig", { maximum: MAX_CHECKLIST_ITEMS })}
        </IconText>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row" },
});
