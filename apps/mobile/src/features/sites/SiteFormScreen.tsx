import type { Client } from "@tidyshift/domain/schemas/clients";
import type { Site } from "@tidyshift/domain/schemas/sites";
import ArchiveIcon from "lucide-react-native/icons/archive";
import BanknoteIcon from "lucide-react-native/icons/banknote";
import { useState, type ReactNode } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useMembership } from "../../auth/membership-context";
import { FormTextRow, getNextFieldProps } from "../../forms/FormFields";
import { FormLoader } from "../../forms/FormLoader";
import { FormScreen } from "../../forms/FormScreen";
import type { ScreenProps } from "../../navigation/routes";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { inputKinds } from "../../ui/Input";
import { ListGroup } from "../../ui/ListGroup";
import { ScrollIntoView } from "../../ui/ScrollIntoView";
import { useClient } from "../clients/client-queries";
import { RateRow } from "../rates/RateRow";
import { AccessNotesRow } from "./AccessNotesRow";
import { ArchiveSiteButton } from "./ArchiveSiteButton";
import { ChecklistRow } from "./ChecklistRow";
import { InstructionsRow } from "./InstructionsRow";
import { PinSection } from "./pin/PinSection";
import { useSite } from "./site-queries";
import { SiteClientRow } from "./SiteClientRow";
import { useSiteForm } from "./useSiteForm";

export function SiteFormScreen({ route }: ScreenProps<"SiteForm">): ReactNode {
  const { siteId, clientId } = route.params ?? {};
  if (siteId !== undefined) {
    return <ExistingSiteEditor siteId={siteId} />;
  }
  return clientId === undefined ? (
    <SiteEditor />
  ) : (
    <ClientSiteEditor clientId={clientId} />
  );
}

function ExistingSiteEditor({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={t("sites.editTitle")} query={useSite(siteId)}>
      {(site) => <SiteEditor site={site} />}
    </FormLoader>
  );
}

function ClientSiteEditor({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <FormLoader title={t("sites.newTitle")} query={useClient(clientId)}>
      {(client) => <SiteEditor initialClient={client} />}
    </FormLoader>
  );
}

function SiteEditor({
  site,
  initialClient,
}: {
  site?: Site;
  initialClient?: Client;
}): ReactNode {
  const { t } = useTranslation();
  const { financeAccess } = useMembership();
  const [isDone, setIsDone] = useState(false);
  const {
    form,
    pinControls,
    photoPicker,
    isSaving,
    submitForm,
    submitAndRestore,
  } = useSiteForm(site, initialClient?.id, () => setIsDone(true));
  const { isDirty } = form.formState;

  return (
    <FormScreen
      title={t(site ? "sites.editTitle" : "sites.newTitle")}
      isDirty={isDirty}
      isDone={isDone}
      navBarAction={
        // A form with unsaved edits stays open after archiving.
        site?.archived === false && (
          <ArchiveSiteButton
            site={site}
            onArchived={() => setIsDone(!isDirty)}
          />
        )
      }
      footer={
        <Button
          label={t("sites.save")}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      {site?.archived && (
        <ScrollIntoView>
          <Banner
            tone="neutral"
            icon={ArchiveIcon}
            title={t("sites.archivedTitle")}
            message={t("sites.archivedMessage")}
            action={{ label: t("sites.restore"), onPress: submitAndRestore }}
          />
        </ScrollIntoView>
      )}
      <ListGroup>
        <FormTextRow
          control={form.control}
          name="name"
          label={t("sites.nameLabel")}
          aria-label={t("sites.name")}
          placeholder={t("sites.name")}
          isWrapping
          {...inputKinds.name}
          {...getNextFieldProps(form, "address")}
        />
        <SiteClientRow
          form={form}
          initialClientName={site?.clientName ?? initialClient?.name}
        />
        <FormTextRow
          control={form.control}
          name="address"
          label={t("sites.address")}
          placeholder={t("sites.addressPlaceholder")}
          {...inputKinds.name}
          isWrapping
          enterKeyHint="search"
          onSubmitEditing={() => void pinControls.lookUpAddress()}
        />
      </ListGroup>
      <PinSection form={form} controls={pinControls} />
      <ListGroup inset="icon">
        <InstructionsRow form={form} photoPicker={photoPicker} />
        <AccessNotesRow form={form} />
        {financeAccess && (
          <Controller
            control={form.control}
            name="priceChange"
            render={({ field }) => (
              <RateRow
                icon={BanknoteIcon}
                label={t("sites.price")}
                savedAmount={site?.pricePerVisit ?? null}
                history={site?.priceHistory ?? []}
                change={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <ChecklistRow form={form} />
      </ListGroup>
    </FormScreen>
  );
}
