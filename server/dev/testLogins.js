/** The fixed subjects that the stand-in identity provider offers. The demo data gives them their roles. */
export const TEST_LOGINS = {
  admin: {
    subject: 'maya',
    name: 'Maya Okafor',
    email: 'maya@harbour.example',
    label: 'Tenant Admin, Harbour Studio',
  },
  hrManager: {
    subject: 'priya',
    name: 'Priya Shah',
    email: 'priya@harbour.example',
    label: 'HR manager, Harbour Studio',
  },
  manager: {
    subject: 'jon',
    name: 'Jon Kim',
    email: 'jon@harbour.example',
    label: 'Manager, Harbour Studio',
  },
  employee: {
    subject: 'rita',
    name: 'Rita Silva',
    email: 'rita@harbour.example',
    label: 'Employee, Harbour Studio',
  },
  accountant: {
    subject: 'amir',
    name: 'Amir Bashir',
    email: 'amir@harbour.example',
    label: 'Accountant, Harbour Studio',
  },
  providerAdmin: {
    subject: 'noor',
    name: 'Noor Haddad',
    email: 'noor@northgate.example',
    label: 'Provider admin, Northgate IT',
  },
};

/** Any other address is its own subject, named after its local part. */
export function getIdentity(subject) {
  const testLogin = Object.values(TEST_LOGINS).find(login =>
    [login.subject, login.email].includes(subject),
  );
  const localPart = subject.split('@')[0];
  return (
    testLogin ?? {
      subject,
      email: subject,
      name: localPart.charAt(0).toUpperCase() + localPart.slice(1),
    }
  );
}
