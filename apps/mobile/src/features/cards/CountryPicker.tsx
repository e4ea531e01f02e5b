import { countries } from "countries-list";
import { type CountryCode, getCountries, getCountryCallingCode } from "libphonenumber-js/min";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { size, space, themedStyles } from "../../theme";
import { EmptyState, Icon, List, ListRow, matches, SearchField, Sheet, Text, Touchable } from "../../ui";

const describe = (code: CountryCode) => ({
  code,
  name: countries[code].name,
  prefix: `+${getCountryCallingCode(code)}`,
});

interface Props {
  value: CountryCode;
  onChange: (country: CountryCode) => void;
}

/** Sits inside the phone field, before the number. It is `brief` when the number has its own prefix. */
export function CountryPicker({ value, onChange, brief }: Props & { brief: boolean }): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { name, prefix } = describe(value);
  return (
    <>
      <Touchable
        aria-label={`${value} ${prefix}, country: ${name}`}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text variant="row">{brief ? value : `${value} ${prefix}`}</Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <Sheet visible={open} layout="fill" title="Country" onClose={() => setOpen(false)}>
        <CountryList
          value={value}
          onChange={(country) => {
            setOpen(false);
            onChange(country);
          }}
        />
      </Sheet>
    </>
  );
}

function CountryList({ value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const [search, setSearch] = useState("");
  const collator = new Intl.Collator();
  const all = getCountries()
    .map(describe)
    .sort((a, b) => collator.compare(a.name, b.name));
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search countries" value={search} onChangeText={setSearch} />
      </View>
      <List
        data={all.filter(({ name, prefix }) => matches(search, name, prefix))}
        keyExtractor={({ code }) => code}
        ListEmptyComponent={<EmptyState icon="search" message="No country matches." />}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            lines={2}
            tag={item.code === value && <Icon name="check" size={18} color="accentText" />}
            compact
            trailing={<Text color="muted">{item.prefix}</Text>}
            onPress={() => onChange(item.code)}
          />
        )}
      />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
