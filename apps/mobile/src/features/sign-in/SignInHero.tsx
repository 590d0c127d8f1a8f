import { LANGUAGE_NAMES } from "@tidyshift/locales/language-names";
import { Image } from "expo-image";
import GlobeIcon from "lucide-react-native/icons/globe";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import street from "../../../assets/illustrations/sign-in-street.png";
import { useLanguage } from "../../i18n/language";
import { LanguageSheet } from "../../i18n/LanguageSheet";
import { Icon } from "../../ui/Icon";
import { Logo } from "../../ui/Logo";
import { pressedStyle } from "../../ui/motion";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import { useIsShortWindow } from "../../ui/useIsShortWindow";

export function SignInHero(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language, setLanguage } = useLanguage();
  const languageSheet = useDisclosure();
  const isShortWindow = useIsShortWindow();
  const sloganVariant = isShortWindow ? "title2" : "title1";

  return (
    <View style={styles.hero}>
      <View style={styles.topRow}>
        <Logo hasTile={false} />
        <Text variant="title2" color="onBrand" style={styles.productName}>
          Tidyshift
        </Text>
        <Pressable
          role="button"
          aria-label={`${t("common.language")}: ${LANGUAGE_NAMES[language]}`}
          hitSlop={spacing.xs}
          onPress={languageSheet.open}
          style={({ pressed }) => [
            styles.languageButton,
            pressed && pressedStyle,
          ]}
        >
          <Icon icon={GlobeIcon} size={16} color="onBrand" />
          <Text variant="label" color="onBrand">
            {LANGUAGE_NAMES[language]}
          </Text>
        </Pressable>
      </View>
      <View style={styles.pitch}>
        <View accessible role="heading">
          <Text variant={sloganVariant} color="onBrand">
            {t("auth.sloganSites")}
          </Text>
          <Text variant={sloganVariant} color="accent">
            {t("auth.sloganHours")}
          </Text>
        </View>
        {!isShortWindow && (
          <Text color="onBrandSecondary" style={styles.summary}>
            {t("auth.summary")}
          </Text>
        )}
      </View>
      {!isShortWindow && (
        <Image source={street} accessible={false} style={styles.street} />
      )}
      {languageSheet.isOpen && (
        <LanguageSheet
          value={language}
          onChange={setLanguage}
          onClose={languageSheet.close}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { flexGrow: 1, backgroundColor: colors.brandSurface },
  topRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingTop: spacing.md,
  },
  productName: { flex: 1 },
  languageButton: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 40,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.brandSurfaceRaised,
  },
  pitch: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
  },
  summary: { maxWidth: 290 },
  street: { width: "100%", aspectRatio: 390 / 200 },
}));
