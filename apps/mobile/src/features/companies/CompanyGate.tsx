import { type ReactElement, type ReactNode, useEffect } from "react";
import { useAppNavigation } from "../../navigation";
import { useCompanies, useSessionState } from "../../session";
import { CompanyContext } from "../../session/hooks";
import { EmptyState, Loading, QueryView, Screen } from "../../ui";

/** Shows a company's screen only to its member. */
export function CompanyGate({ companyId, children }: { companyId: string; children: ReactNode }): ReactElement {
  const company = useCompanies().data?.find(({ id }) => id === companyId);
  return company ? (
    <CompanyContext key={company.card.id} value={company}>
      {children}
    </CompanyContext>
  ) : (
    <NoAccess />
  );
}

function NoAccess(): ReactElement {
  const navigation = useAppNavigation();
  const companies = useCompanies();
  const sharing = useSessionState((state) => state.sharingWith !== null);
  const message = sharing
    ? "Other companies are hidden while you share your screen."
    : "You are not a member of this company.";
  const { refetch } = companies;
  // The list may be older than the link.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);
  return (
    <Screen title="Not available" back={() => navigation.popToTop()}>
      <QueryView query={companies}>
        {() =>
          companies.isFetchedAfterMount ? (
            <EmptyState
              icon="lock"
              message={message}
              action={{ label: "Go to Companies", onPress: () => navigation.popToTop() }}
            />
          ) : (
            <Loading />
          )
        }
      </QueryView>
    </Screen>
  );
}
