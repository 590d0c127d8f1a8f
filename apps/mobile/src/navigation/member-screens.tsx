/** The screens of anyone who works shifts, which owners and managers may do too. */
export const memberScreens = (<Stack.Group>
<Stack.Screen name="MyShift" component={MyShiftScreen} />
<Stack.Screen name="ShiftFinished" component={ShiftFinishedScreen} />
<Stack.Screen name="ReportDamage" component={ReportDamageScreen} options={FORM_SCREEN_OPTIONS} />
<Stack.Screen name="Outbox" component={OutboxScreen} />
<Stack.Screen name="TimeEntryDetail" component={TimeEntryDetailScreen} />
<Stack.Screen name="ProfileForm" component={ProfileFormScreen} options={FORM_SCREEN_OPTIONS} />
</Stack.Group>);
