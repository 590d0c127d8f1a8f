/** Names the company's time zone if the phone's clock shows another time. */
export function TimezoneNote(): ReactNode {
  const { t } = useTranslation();
  const { getDeviceLocale } = usePorts();
  const { timezone } = useMembership().company;
  const now = useNow(HOUR_SECONDS);

  if (toLocalTime(now, getDeviceLocale().timezone ?? timezone) === toLocalTime(now, timezone)) {
    return null;
  }
  return <IconText icon={GlobeIcon}>{t("common.timezoneNote", { timezone: formatTimezoneName(timezone) })}</IconText>;
}
