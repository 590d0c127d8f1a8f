import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "../../navigation/routes";
import { ValueRow } from "../../ui/FieldRow";
import { ListGroup } from "../../ui/ListGroup";
import { NavBar } from "../../ui/NavBar";
import { Screen } from "../../ui/Screen";
import { spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import { useClient } from "../clients/client-queries";
import { ClientPickerSheet } from "../clients/ClientPickerSheet";
import { DocumentExport } from "../reports/DocumentExport";
import { MonthStepper } from "../reports/MonthStepper";
import {
  useMonthSelection,
  type MonthSelection,
} from "../reports/useMonthSelection";
import { useShareStatement } from "./statement-queries";
import { StatementClientList } from "./StatementClientList";
import { StatementView } from "./StatementView";

export function StatementScreen({
  navigation,
  route,
}: ScreenProps<"Statement">): ReactNode {
  const { t } = useTranslation();
  const [clientId, setClientId] = useState(route.params?.clientId);
  const month = useMonthSelection();
  const clientSheet = useDisclosure();

  return (
    <Screen>
      <NavBar
        title={t(
          clientId === undefined ? "more.statements" : "statements.title",
        )}
        onBack={() => navigation.goBack()}
        action={
          clientId !== undefined && (
            <StatementExport clientId={clientId} month={month} />
          )
        }
      />
      {clientId === undefined ? (
        <StatementClientList onSelect={setClientId} />
      ) : (
        <>
          <SelectedClientRow clientId={clientId} onPress={clientSheet.open} />
          <MonthStepper month={month} />
          <StatementView
            key={`${clientId}/${month.range.from}`}
            clientId={clientId}
            range={month.range}
          />
        </>
      )}
      {clientSheet.isOpen && (
        <ClientPickerSheet
          selectedId={clientId}
          onSelect={({ id }) => setClientId(id)}
          onClose={clientSheet.close}
        />
      )}
    </Screen>
  );
}

function StatementExport({
  clientId,
  month,
}: {
  clientId: string;
  month: MonthSelection;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <DocumentExport
      description={`${month.label} · ${t("statements.exportLanguage")}`}
      sharing={useShareStatement(clientId, month.range)}
    />
  );
}

function SelectedClientRow({
  clientId,
  onPress,
}: {
  clientId: string;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { data: client, isLoading } = useClient(clientId);
  return (
    <View style={styles.client}>
      <ListGroup>
        <ValueRow
          label={t("clients.client")}
          value={isLoading ? "" : client?.name}
          onPress={onPress}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  client: { paddingHorizontal: spacing.lg },
});
