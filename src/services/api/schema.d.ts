// Generated from server/openapi.json by `npm run generate`. Do not edit.

export interface paths {
    "/accounts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List customer accounts by name */
        get: operations["listAccounts"];
        put?: never;
        /** Create a customer account */
        post: operations["createAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/directory/accounts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the names of accounts; empty unless the role views accounts, leads, projects or tickets */
        get: operations["listAccountNames"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a customer account */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /** Delete a customer account that no lead, project or ticket names */
        delete: operations["deleteCustomerAccount"];
        options?: never;
        head?: never;
        /** Change a customer account */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/assets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List assets by name */
        get: operations["listAssets"];
        put?: never;
        /** Create an unassigned asset */
        post: operations["createAsset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the asset categories in use, the most used first */
        get: operations["getAssetSuggestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an asset with its history, oldest entry first */
        get: operations["getAsset"];
        put?: never;
        post?: never;
        /** Delete an unassigned asset with its history */
        delete: operations["deleteAsset"];
        options?: never;
        head?: never;
        /** Change an asset */
        patch: operations["updateAsset"];
        trace?: never;
    };
    "/assets/{id}/assign": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Assign an asset that is neither assigned nor retired */
        post: operations["assignAsset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assets/{id}/return": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record that the holder returned an asset */
        post: operations["returnAsset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attendance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List attendance records, latest check-in first */
        get: operations["listAttendanceRecords"];
        put?: never;
        /** Check the caller's employee in */
        post: operations["checkIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attendance/roster": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the roster of a date, today by default, with those who need attention first */
        get: operations["getAttendanceRoster"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attendance/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an employee's days in a date range, with absences and totals */
        get: operations["getAttendanceHistory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attendance/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an attendance record */
        get: operations["getAttendanceRecord"];
        put?: never;
        post?: never;
        /** Delete an attendance record */
        delete: operations["deleteAttendanceRecord"];
        options?: never;
        head?: never;
        /** Correct a record's times, with a reason */
        patch: operations["correctAttendanceRecord"];
        trace?: never;
    };
    "/attendance/{id}/check-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Complete the caller's open record */
        post: operations["checkOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attendance/corrections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a record that an employee did not make, with a reason */
        post: operations["addMissingAttendanceRecord"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List changes to the records that the caller may view, newest first */
        get: operations["listAuditEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/config": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get what the app needs to open the identity provider's sign-in page */
        get: operations["getSignInConfig"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange an authorization code for tokens */
        post: operations["createSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a refresh token for a new pair of tokens */
        post: operations["refreshSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign out: revoke the session of a refresh token, with its access tokens */
        post: operations["endSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the plan and the waiting work of each of the caller's tenants */
        get: operations["listTenantOverviews"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/custom-fields": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List custom fields in order, archived ones included, on one page */
        get: operations["listCustomFields"];
        put?: never;
        /** Add a custom field to a collection */
        post: operations["createCustomField"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/custom-fields/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change, move, archive or restore a custom field */
        patch: operations["updateCustomField"];
        trace?: never;
    };
    "/dashboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the figures of the modules that the caller's role permits */
        get: operations["getDashboard"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/directory/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the names of all present and former members */
        get: operations["listMemberNames"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/directory/employees": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the names of employees */
        get: operations["listEmployeeNames"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List documents, newest first or by expiry date */
        get: operations["listDocuments"];
        put?: never;
        /** Attach a PDF or an image of at most 20 MB to an employee */
        post: operations["createDocument"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the document categories in use, the most used first */
        get: operations["getDocumentSuggestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a document's details */
        get: operations["getDocument"];
        put?: never;
        post?: never;
        /** Delete a document and its file */
        delete: operations["deleteDocument"];
        options?: never;
        head?: never;
        /** Change a document's name, category or expiry date */
        patch: operations["updateDocument"];
        trace?: never;
    };
    "/documents/{id}/content": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a document's file */
        get: operations["downloadDocument"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/employees": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List employees by name */
        get: operations["listEmployees"];
        put?: never;
        /** Create an employee, linked to the member with the same e-mail address */
        post: operations["createEmployee"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/employees/departments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the departments of the employees in scope */
        get: operations["listDepartments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/employees/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an employee */
        get: operations["getEmployee"];
        put?: never;
        post?: never;
        /** Delete an employee on whom no record depends */
        delete: operations["deleteEmployee"];
        options?: never;
        head?: never;
        /** Change, terminate or reinstate an employee */
        patch: operations["updateEmployee"];
        trace?: never;
    };
    "/exports/employees": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the records of GET /employees as CSV */
        get: operations["exportEmployees"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/leads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the records of GET /leads as CSV */
        get: operations["exportLeads"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/accounts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the records of GET /accounts as CSV */
        get: operations["exportAccounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/assets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the records of GET /assets as CSV */
        get: operations["exportAssets"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/ledger": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the records of GET /ledger as CSV */
        get: operations["exportLedgerEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/attendance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the records of GET /attendance as CSV */
        get: operations["exportAttendanceRecords"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/leave": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the records of GET /leave as CSV */
        get: operations["exportLeaveRequests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/payroll": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the records of GET /payroll as CSV */
        get: operations["exportPayrollRuns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/payslips": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the records of GET /payslips as CSV */
        get: operations["exportPayslips"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the records of GET /documents as CSV */
        get: operations["exportDocuments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/projects": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the records of GET /projects as CSV */
        get: operations["exportProjects"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the records of GET /tasks as CSV */
        get: operations["exportTasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/tickets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the records of GET /tickets as CSV */
        get: operations["exportTickets"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the records of GET /members as CSV */
        get: operations["exportMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Answer 200 when the database is reachable and migrated, and 503 when it is unreachable */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/holidays": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List holidays by date */
        get: operations["listHolidays"];
        put?: never;
        /** Add a holiday */
        post: operations["createHoliday"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/holidays/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a holiday */
        delete: operations["deleteHoliday"];
        options?: never;
        head?: never;
        /** Change a holiday */
        patch: operations["updateHoliday"];
        trace?: never;
    };
    "/imports/progress": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get how many rows the caller's running import has saved */
        get: operations["getImportProgress"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/employees": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import employees from a CSV or xlsx file, all rows or none */
        post: operations["importEmployees"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/leads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import leads from a CSV or xlsx file, all rows or none */
        post: operations["importLeads"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/accounts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import accounts from a CSV or xlsx file, all rows or none */
        post: operations["importAccounts"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/assets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import assets from a CSV or xlsx file, all rows or none */
        post: operations["importAssets"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/ledger": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import ledger from a CSV or xlsx file, all rows or none */
        post: operations["importLedger"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inbox": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's Inbox items, by kind */
        get: operations["getInbox"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/inbox/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark items as read. A key that names no current item is ignored */
        post: operations["markInboxItemsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List leads, newest first */
        get: operations["listLeads"];
        put?: never;
        /** Create a lead, owned by the caller by default */
        post: operations["createLead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leads/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the count and total value of leads for each status */
        get: operations["getLeadSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leads/duplicates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the newest leads in scope that have this e-mail address or phone number */
        get: operations["listLeadDuplicates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leads/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a lead */
        get: operations["getLead"];
        put?: never;
        post?: never;
        /** Delete a lead with its activity */
        delete: operations["deleteLead"];
        options?: never;
        head?: never;
        /** Change a lead */
        patch: operations["updateLead"];
        trace?: never;
    };
    "/leads/{id}/convert": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Convert a lead to a new or existing account; also needs accounts:create, and projects:create for a project */
        post: operations["convertLead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leads/{id}/activity": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a lead's notes and status changes, latest first */
        get: operations["listLeadActivity"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leads/{id}/notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a note to a lead's activity */
        post: operations["createLeadNote"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave/balances": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the balances and pending days of the employees who have not left, by name */
        get: operations["listLeaveBalances"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave/balances/{employeeId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an employee's balance and pending days */
        get: operations["getLeaveBalance"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the history of balances, newest first */
        get: operations["listLeaveBalanceEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave/adjustments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add days to a balance or take them off, with a reason. The caller's own needs scope "all" */
        post: operations["adjustLeaveBalance"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave/years": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the leave years that have been started, latest first */
        get: operations["listLeaveYears"];
        put?: never;
        /** Start a leave year for everyone, once. Needs scope "all" */
        post: operations["startLeaveYear"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave/years/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Show what starting a leave year would do to each balance. Needs scope "all" */
        post: operations["previewLeaveYear"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List upcoming leave from the soonest, then the rest from the latest; pending requests from the earliest */
        get: operations["listLeaveRequests"];
        put?: never;
        /** Request leave */
        post: operations["createLeaveRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave/summary": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the pending requests in the caller's scope */
        get: operations["getLeaveSummary"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a leave request */
        get: operations["getLeaveRequest"];
        put?: never;
        post?: never;
        /** Delete a request that was never approved */
        delete: operations["deleteLeaveRequest"];
        options?: never;
        head?: never;
        /** Change a pending request */
        patch: operations["updateLeaveRequest"];
        trace?: never;
    };
    "/leave/{id}/others-away": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List up to 20 other requests in the caller's scope that share a day with this one */
        get: operations["listOthersAway"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave/{id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve a pending request and deduct its days */
        post: operations["approveLeaveRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave/{id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reject a pending request */
        post: operations["rejectLeaveRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/leave/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel a request and refund deducted days. Needs "leave:approve", or "leave:create" for one's own */
        post: operations["cancelLeaveRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ledger": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List ledger entries, latest date first */
        get: operations["listLedgerEntries"];
        put?: never;
        /** Record income or an expense, dated the tenant's today by default */
        post: operations["createLedgerEntry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ledger/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the accounts and categories in use, the most used first */
        get: operations["getLedgerSuggestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ledger/balances": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get income minus expense for each account */
        get: operations["getLedgerBalances"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ledger/monthly-totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get income and expense in total and for each month with an entry, oldest first */
        get: operations["getLedgerMonthlyTotals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ledger/category-totals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the total of each kind and category, largest first */
        get: operations["getLedgerCategoryTotals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ledger/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a ledger entry */
        get: operations["getLedgerEntry"];
        put?: never;
        post?: never;
        /** Delete a ledger entry */
        delete: operations["deleteLedgerEntry"];
        options?: never;
        head?: never;
        /** Change a ledger entry */
        patch: operations["updateLedgerEntry"];
        trace?: never;
    };
    "/payroll/{id}/record-expense": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record a finalised payroll run as one expense; also needs payroll:view with scope all */
        post: operations["recordPayrollExpense"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller with their active memberships and pending invites */
        get: operations["getProfile"];
        put?: never;
        post?: never;
        /** Delete the caller's account. A last admin gets 409 with `tenants: [{id, name}]`. */
        delete: operations["deleteOwnAccount"];
        options?: never;
        head?: never;
        /** Change the caller's display name or last tenant */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/me/memberships/{tenantId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Leave a tenant, which deactivates the caller's membership */
        delete: operations["leaveTenant"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign out everywhere, on this device too */
        delete: operations["endAllSessions"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/solely-administered-tenants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the tenants that the caller must hand over or delete before deleting their account */
        get: operations["listSolelyAdministeredTenants"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List members and invites */
        get: operations["listMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/assignable-roles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the roles that grant no more than the caller's */
        get: operations["listAssignableRoles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/members/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a member or an invite */
        get: operations["getMember"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change a member's role, or deactivate or reactivate them */
        patch: operations["updateMember"];
        trace?: never;
    };
    "/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Invite an e-mail address, which takes a seat */
        post: operations["createInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke an invite, which frees its seat */
        delete: operations["revokeInvite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept an invite to the caller's verified e-mail address */
        post: operations["acceptInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline an invite to the caller's verified e-mail address */
        post: operations["declineInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payroll": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List payroll runs, latest period first. Scope "own" gets none */
        get: operations["listPayrollRuns"];
        put?: never;
        /** Create a draft run with a payslip for everyone employed during the period */
        post: operations["createPayrollRun"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payroll/next-period": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Propose the period of the next run */
        get: operations["getNextPayrollPeriod"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payroll/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a payroll run */
        get: operations["getPayrollRun"];
        put?: never;
        post?: never;
        /** Delete a draft with its payslips */
        delete: operations["deletePayrollRun"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payroll/{id}/left-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the employees that a run leaves out, with the reason */
        get: operations["listPayrollOmissions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payroll/{id}/checks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report what needs attention before a draft is finalised */
        get: operations["getPayrollRunChecks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payroll/{id}/recalculate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Update a draft from today's employees, salaries and leave, keeping manual edits */
        post: operations["recalculatePayrollRun"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payroll/{id}/finalise": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Finalise an up-to-date draft, which shows employees their payslips and cannot be undone */
        post: operations["finalisePayrollRun"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payslips": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List payslips: by name within a run, else latest period first. Scope "own" gets finalised ones only */
        get: operations["listPayslips"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payslips/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a payslip */
        get: operations["getPayslip"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change a draft payslip's allowances or deductions */
        patch: operations["updatePayslip"];
        trace?: never;
    };
    "/payslips/{id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a payslip as a PDF */
        get: operations["downloadPayslip"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/projects": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List projects, newest first */
        get: operations["listProjects"];
        put?: never;
        /** Create a project, with the caller as its member by default */
        post: operations["createProject"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/directory/projects": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the names of projects; empty unless the role views projects or tasks */
        get: operations["listProjectNames"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/projects/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a project */
        get: operations["getProject"];
        put?: never;
        post?: never;
        /** Delete a project that has no tasks */
        delete: operations["deleteProject"];
        options?: never;
        head?: never;
        /** Change a project; memberIds replaces its members */
        patch: operations["updateProject"];
        trace?: never;
    };
    "/roles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List roles by name */
        get: operations["listRoles"];
        put?: never;
        /** Create a role that grants no more than the caller holds */
        post: operations["createRole"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/roles/options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the actions and scopes of each module, and the role templates */
        get: operations["getRoleOptions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/roles/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a role */
        get: operations["getRole"];
        put?: never;
        post?: never;
        /** Delete a role that no member or invite holds */
        delete: operations["deleteRole"];
        options?: never;
        head?: never;
        /** Change a role, with effect from the next request of its members */
        patch: operations["updateRole"];
        trace?: never;
    };
    "/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Find the first 5 matches in each module that the caller may view */
        get: operations["searchRecords"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscription": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the plan, its seats and status, the pending order and the plans to compare */
        get: operations["getSubscription"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscription/orders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Order a plan. It applies once the operator confirms the order. */
        post: operations["createPlanOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscription/orders/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel a pending order */
        post: operations["cancelPlanOrder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List tasks, newest first or by due date */
        get: operations["listTasks"];
        put?: never;
        /** Create a task, assigned to the caller by default */
        post: operations["createTask"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a task */
        get: operations["getTask"];
        put?: never;
        post?: never;
        /** Delete a task */
        delete: operations["deleteTask"];
        options?: never;
        head?: never;
        /** Change a task */
        patch: operations["updateTask"];
        trace?: never;
    };
    "/locale-options": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the currencies and time zones that a tenant can use */
        get: operations["getLocaleOptions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tenants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a tenant, or a client of the active tenant, with the caller as its Tenant Admin */
        post: operations["createTenant"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tenant": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the active tenant and its settings */
        get: operations["getTenant"];
        put?: never;
        post?: never;
        /** Delete the active tenant with all of its records and files */
        delete: operations["deleteTenant"];
        options?: never;
        head?: never;
        /** Change the active tenant's settings */
        patch: operations["updateTenant"];
        trace?: never;
    };
    "/tenant/currency-lock": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get whether the active tenant holds an amount, which fixes its currency */
        get: operations["getCurrencyLock"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tickets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List tickets, newest first */
        get: operations["listTickets"];
        put?: never;
        /** Create a ticket with the next number */
        post: operations["createTicket"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tickets/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a ticket with its comments */
        get: operations["getTicket"];
        put?: never;
        post?: never;
        /** Delete a ticket with its comments */
        delete: operations["deleteTicket"];
        options?: never;
        head?: never;
        /** Change a ticket that is not closed */
        patch: operations["updateTicket"];
        trace?: never;
    };
    "/tickets/{id}/comments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Comment on a ticket that is not closed */
        post: operations["createTicketComment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Account: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            name: string;
            contactName: string;
            /** Format: email */
            contactEmail: string | null;
            contactPhone: string;
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields: {
                [key: string]: string | number | boolean | null;
            };
            /** Format: uuid */
            createdFromLeadId: string | null;
        };
        Problem: {
            type: string;
            title: string;
            status: number;
            code: string;
            detail: string;
            errors?: ({
                field: string;
                code: string;
                detail: string;
            } & {
                [key: string]: unknown;
            })[];
        } & {
            [key: string]: unknown;
        };
        DirectoryAccount: {
            /** Format: uuid */
            id: string;
            name: string;
        };
        AccountCreate: {
            name: string;
            contactName?: string;
            /** Format: email */
            contactEmail?: string | null;
            contactPhone?: string;
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields?: {
                [key: string]: string | number | boolean | null;
            };
            /** Format: uuid */
            id?: string;
        };
        AccountUpdate: {
            name?: string;
            contactName?: string;
            /** Format: email */
            contactEmail?: string | null;
            contactPhone?: string;
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields?: {
                [key: string]: string | number | boolean | null;
            };
        };
        AssetListItem: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            tag: string;
            name: string;
            category: string;
            serialNumber: string;
            notes: string;
            /** @enum {string} */
            condition: "good" | "repair" | "retired";
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields: {
                [key: string]: string | number | boolean | null;
            };
            /** Format: uuid */
            assignedEmployeeId: string | null;
            assignedEmployeeName: string | null;
            createdBy: string;
        };
        AssetSuggestions: {
            categories: string[];
        };
        Asset: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            tag: string;
            name: string;
            category: string;
            serialNumber: string;
            notes: string;
            /** @enum {string} */
            condition: "good" | "repair" | "retired";
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields: {
                [key: string]: string | number | boolean | null;
            };
            /** Format: uuid */
            assignedEmployeeId: string | null;
            assignedEmployeeName: string | null;
            createdBy: string;
            history: components["schemas"]["AssetEvent"][];
        };
        AssetEvent: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            action: "assigned" | "returned" | "conditionChanged";
            /** Format: uuid */
            employeeId: string | null;
            employeeName: string | null;
            /** @enum {string} */
            condition: "good" | "repair" | "retired";
            actorId: string;
            /** Format: date-time */
            at: string;
        };
        AssetCreate: {
            tag: string;
            name: string;
            category?: string;
            serialNumber?: string;
            notes?: string;
            /** @enum {string} */
            condition?: "good" | "repair" | "retired";
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields?: {
                [key: string]: string | number | boolean | null;
            };
            /** Format: uuid */
            id?: string;
        };
        AssetUpdate: {
            tag?: string;
            name?: string;
            category?: string;
            serialNumber?: string;
            notes?: string;
            /** @enum {string} */
            condition?: "good" | "repair" | "retired";
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields?: {
                [key: string]: string | number | boolean | null;
            };
        };
        AssetAssign: {
            /**
             * Format: uuid
             * @description The id of the new history entry.
             */
            id?: string;
            /** Format: uuid */
            employeeId: string;
        };
        AssetReturn: {
            /**
             * Format: uuid
             * @description The id of the new history entry.
             */
            id?: string;
            /**
             * Format: uuid
             * @description The expected holder. The return is refused if another holds the asset.
             */
            employeeId?: string;
        };
        AttendanceRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: uuid */
            employeeId: string;
            employeeName: string;
            /** Format: date */
            date: string;
            /** @enum {string} */
            status: "present" | "late" | "incomplete";
            /** @description Whether the day's first check-in was late. */
            isLate: boolean;
            /** @description Whether the check-in has coordinates. */
            hasLocation: boolean;
            /** Format: date-time */
            checkIn: string;
            checkInLat: number | null;
            checkInLng: number | null;
            /** Format: date-time */
            checkInReceivedAt: string | null;
            isRecordedOffline: boolean;
            /** Format: date-time */
            checkOut: string | null;
            checkOutLat: number | null;
            checkOutLng: number | null;
            /** Format: date-time */
            checkOutReceivedAt: string | null;
            isCheckOutRecordedOffline: boolean;
            correctionReason: string | null;
            correctedBy: string | null;
            /** Format: date-time */
            correctedAt: string | null;
            /** Format: date-time */
            originalCheckIn: string | null;
            /** Format: date-time */
            originalCheckOut: string | null;
        };
        /** @description The counts ignore search, status and paging. */
        AttendanceRoster: {
            items: components["schemas"]["AttendanceDay"][];
            nextCursor: string | null;
            /** Format: date */
            date: string;
            isWorkingDay: boolean;
            holidayName: string | null;
            counts: components["schemas"]["AttendanceCounts"];
        };
        AttendanceDay: {
            /** @description The employeeId and the date, joined by a colon. */
            id: string;
            /** Format: uuid */
            employeeId: string;
            employeeName: string;
            /** Format: date */
            date: string;
            /**
             * @description "expected" is a working day without a check-in whose late threshold has not passed.
             * @enum {string}
             */
            status: "late" | "absent" | "incomplete" | "present" | "expected" | "onLeave" | "dayOff";
            isLate: boolean;
            /** @description Approved leave on this date: 0, 0.5 or 1. */
            leaveDays: number;
            holidayName: string | null;
            /** @description The time that completed records cover. */
            workedMinutes: number;
            /** @description Earliest first. */
            records: components["schemas"]["AttendanceRecord"][];
            /** @description Whether the day is the caller's own and another active member can correct it. */
            needsOtherApprover: boolean;
        };
        /** @description Each day counts under its one status. */
        AttendanceCounts: {
            late: number;
            absent: number;
            incomplete: number;
            present: number;
            expected: number;
            onLeave: number;
            dayOff: number;
        };
        AttendanceHistory: {
            /** Format: uuid */
            employeeId: string;
            employeeName: string;
            /** Format: date */
            from: string;
            /** Format: date */
            to: string;
            counts: components["schemas"]["AttendanceCounts"];
            workedMinutes: number;
            /** @description The days of employment up to today, newest first. */
            days: components["schemas"]["AttendanceDay"][];
        };
        CheckIn: {
            /** Format: uuid */
            id?: string;
            /**
             * Format: date-time
             * @description The time of the tap. Defaults to now.
             */
            checkIn?: string;
            checkInLat?: number | null;
            checkInLng?: number | null;
        };
        CheckOut: {
            /**
             * Format: date-time
             * @description The time of the tap. Defaults to now.
             */
            checkOut?: string;
            checkOutLat?: number | null;
            checkOutLng?: number | null;
        };
        MissingAttendanceRecord: {
            /** Format: date-time */
            checkIn: string;
            /** Format: date-time */
            checkOut?: string | null;
            reason: string;
            /** Format: uuid */
            id?: string;
            /** Format: uuid */
            employeeId: string;
        };
        AttendanceCorrection: {
            /** Format: date-time */
            checkIn?: string;
            /** Format: date-time */
            checkOut?: string | null;
            reason: string;
        };
        AuditEntry: {
            id: number;
            /** Format: date-time */
            at: string;
            /** @description Null for a change by the operator. */
            actorId: string | null;
            /** @enum {string} */
            action: "insert" | "update" | "delete";
            /** @enum {string} */
            module: "accounts" | "assets" | "attendance" | "tenant" | "documents" | "payroll" | "employees" | "leads" | "leave" | "ledger" | "members" | "subscription" | "projects" | "roles" | "tasks" | "tickets";
            /** @enum {string} */
            recordType: "account" | "asset" | "attendanceRecord" | "customField" | "document" | "pay" | "employee" | "holiday" | "leadNote" | "lead" | "leaveBalanceEntry" | "leaveRequest" | "leaveYear" | "ledgerEntry" | "member" | "payrollRun" | "payslip" | "planOrder" | "projectMember" | "project" | "role" | "task" | "tenant" | "ticketComment" | "ticket";
            /**
             * Format: uuid
             * @description The record, or a sub-record's parent.
             */
            recordId: string;
            /** @description The start date for a payroll run or a payslip. */
            recordName: string | null;
            employeeName: string | null;
            changes: components["schemas"]["AuditChange"][];
        };
        /** @description A reference holds a name, which is empty for a record that the caller can no longer name. */
        AuditChange: {
            field: string;
            /** @description A custom field's label, or the module of a permission or scope. */
            key?: string;
            /** @enum {string} */
            type: "text" | "choice" | "amount" | "date" | "instant" | "time" | "number" | "boolean" | "weekdays" | "reference";
            from: string | null;
            to: string | null;
        };
        SignInConfig: {
            issuer: string;
            authorizationEndpoint: string;
            tokenEndpoint: string;
            clientId: string;
            scopes: string[];
        };
        TokenPair: {
            accessToken: string;
            refreshToken: string;
        };
        SessionCreate: {
            code: string;
            codeVerifier: string;
            redirectUri: string;
        };
        RefreshToken: {
            refreshToken: string;
        };
        TenantOverviewList: {
            items: components["schemas"]["TenantOverview"][];
        };
        TenantOverview: {
            /** @enum {string} */
            plan: "free" | "pro" | "business";
            /** @enum {string} */
            planStatus: "active" | "grace" | "expired";
            /** Format: date */
            planExpiresOn: string | null;
            /** @description Days, today included, until planStatus changes. Null when free or expired. */
            planDaysLeft: number | null;
            seatLimit: number;
            seatsUsed: number;
            /** Format: uuid */
            tenantId: string;
            name: string;
            /** Format: uuid */
            parentTenantId: string | null;
            managesClients: boolean;
            /** @description Null without tickets:view */
            openTicketCount: number | null;
            /** @description The pending leave requests that the caller may decide. Null without leave:approve. */
            waitingApprovalCount: number | null;
        };
        CustomField: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            label: string;
            isRequired: boolean;
            choices: {
                /** Format: uuid */
                id: string;
                label: string;
                isArchived: boolean;
            }[];
            /** @enum {string} */
            collection: "employees" | "leads" | "accounts" | "projects" | "tickets" | "assets";
            /** @enum {string} */
            type: "text" | "number" | "date" | "boolean" | "choice";
            isArchived: boolean;
            position: number;
        };
        CustomFieldCreate: {
            /** Format: uuid */
            id?: string;
            /** @enum {string} */
            collection: "employees" | "leads" | "accounts" | "projects" | "tickets" | "assets";
            /** @enum {string} */
            type: "text" | "number" | "date" | "boolean" | "choice";
            label: string;
            isRequired?: boolean;
            /** @description The choices on offer, in order. A stored choice that is left out is archived. */
            choices?: {
                /** Format: uuid */
                id?: string;
                label: string;
            }[];
        };
        CustomFieldUpdate: {
            label?: string;
            isRequired?: boolean;
            /** @description The choices on offer, in order. A stored choice that is left out is archived. */
            choices?: {
                /** Format: uuid */
                id?: string;
                label: string;
            }[];
            isArchived?: boolean;
            /** @description Exchanges positions with the field that has this one. */
            position?: number;
        };
        /** @description A section is present only with its module's view permission. */
        Dashboard: {
            /** Format: date */
            today: string;
            attendance?: components["schemas"]["AttendanceSummary"];
            employees?: {
                totalCount: number;
                activeCount: number;
                onLeaveCount: number;
            };
            leads?: components["schemas"]["LeadSummary"];
            leave?: components["schemas"]["LeaveSummary"];
            ledger?: {
                months: components["schemas"]["LedgerMonthTotal"][];
            };
            tasks?: {
                openCount: number;
                ownOpenCount: number;
                overdueCount: number;
                nextTasks: components["schemas"]["Task"][];
            };
            tickets?: {
                openCount: number;
            };
            /** @description The modules in which the caller can see a record, apart from the Tenant Admin role and their own membership. Setup prompts follow from the rest. */
            populatedTables: ("roles" | "members" | "employees" | "leads" | "accounts" | "projects" | "tasks" | "tickets" | "assets" | "ledger")[];
        };
        AttendanceSummary: {
            ownRecords: components["schemas"]["AttendanceRecord"][];
            /** @description The caller's days of employment among today and the next six. */
            ownDays: {
                /** Format: date */
                date: string;
                /**
                 * @description "expected" is a working day without a check-in whose late threshold has not passed.
                 * @enum {string}
                 */
                status: "late" | "absent" | "incomplete" | "present" | "expected" | "onLeave" | "dayOff";
                /** @description Approved leave on this date: 0, 0.5 or 1. */
                leaveDays: number;
                holidayName: string | null;
            }[];
            rosterCounts: components["schemas"]["AttendanceCounts"] & (Record<string, never> | null);
        };
        LeadSummary: {
            items: {
                /** @enum {string} */
                status: "new" | "contacted" | "qualified" | "converted" | "lost";
                count: number;
                totalValue: string;
            }[];
        };
        LeaveSummary: {
            /** @description Matches GET /leave?status=pending. */
            pendingCount: number;
            /** @description Matches GET /leave?awaitsMyDecision=true. */
            awaitingDecisionCount: number;
        };
        LedgerMonthTotal: {
            month: string;
            /** Format: date */
            from: string;
            /** Format: date */
            to: string;
            income: string;
            expense: string;
            net: string;
        };
        Task: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            title: string;
            description: string;
            /** Format: uuid */
            projectId: string | null;
            assigneeId: string | null;
            /** Format: date */
            dueDate: string | null;
            /** @enum {string} */
            priority: "low" | "med" | "high";
            /** @enum {string} */
            status: "todo" | "doing" | "done";
            projectName: string | null;
            createdBy: string;
        };
        DirectoryMember: {
            userId: string;
            displayName: string;
            isActive: boolean;
        };
        DirectoryEmployee: {
            /** Format: uuid */
            id: string;
            fullName: string;
            isTerminated: boolean;
        };
        Document: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            category: string;
            fileName: string;
            /** Format: date */
            expiresOn: string | null;
            /** Format: uuid */
            employeeId: string;
            employeeName: string;
            /** @enum {string} */
            contentType: "application/pdf" | "image/jpeg" | "image/png" | "image/webp" | "image/gif" | "image/heic" | "image/heif";
            sizeBytes: number;
            storagePath: string;
            /** @enum {string} */
            expiryStatus: "valid" | "expiring" | "expired";
            uploadedBy: string;
        };
        DocumentSuggestions: {
            categories: string[];
        };
        DocumentUpdate: {
            category?: string;
            fileName?: string;
            /** Format: date */
            expiresOn?: string | null;
        };
        /** @description The three pay fields are present only for the employee and for payroll:view with scope all. */
        Employee: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            fullName: string;
            /** Format: email */
            email: string | null;
            department: string;
            title: string;
            /** Format: uuid */
            managerId: string | null;
            /** Format: date */
            hireDate: string;
            /**
             * Format: date
             * @description The last day of employment.
             */
            terminationDate: string | null;
            /**
             * @description Reads as "terminated" after the terminationDate, and never before it.
             * @enum {string}
             */
            status: "active" | "onLeave" | "terminated";
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields: {
                [key: string]: string | number | boolean | null;
            };
            managerName: string | null;
            /** @description The member or invite that has the same e-mail address. */
            membership: {
                /** Format: uuid */
                id: string;
                userId: string | null;
                /** @enum {string} */
                status: "invited" | "active" | "deactivated";
            } | null;
            leaveBalance: components["schemas"]["LeaveBalance"];
            baseSalary?: string | null;
            recurringAllowance?: string;
            recurringDeduction?: string;
        };
        LeaveBalance: {
            annual: number;
            sick: number;
        } | null;
        DepartmentList: {
            items: {
                name: string;
                employeeCount: number;
            }[];
        };
        EmployeeCreate: {
            fullName: string;
            /** Format: email */
            email?: string | null;
            department?: string;
            title?: string;
            /** Format: uuid */
            managerId?: string | null;
            /** Format: date */
            hireDate: string;
            /**
             * Format: date
             * @description The last day of employment.
             */
            terminationDate?: string | null;
            /**
             * @description Reads as "terminated" after the terminationDate, and never before it.
             * @enum {string}
             */
            status?: "active" | "onLeave" | "terminated";
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields?: {
                [key: string]: string | number | boolean | null;
            };
            baseSalary?: string | null;
            recurringAllowance?: string;
            recurringDeduction?: string;
            /** Format: uuid */
            id?: string;
            leaveBalance?: components["schemas"]["OpeningLeaveBalance"];
        };
        OpeningLeaveBalance: {
            annual?: number;
            sick?: number;
        };
        EmployeeUpdate: {
            fullName?: string;
            /** Format: email */
            email?: string | null;
            department?: string;
            title?: string;
            /** Format: uuid */
            managerId?: string | null;
            /** Format: date */
            hireDate?: string;
            /**
             * Format: date
             * @description The last day of employment.
             */
            terminationDate?: string | null;
            /**
             * @description Reads as "terminated" after the terminationDate, and never before it.
             * @enum {string}
             */
            status?: "active" | "onLeave" | "terminated";
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields?: {
                [key: string]: string | number | boolean | null;
            };
            baseSalary?: string | null;
            recurringAllowance?: string;
            recurringDeduction?: string;
        };
        Holiday: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date */
            date: string;
            name: string;
        };
        HolidayCreate: {
            /** Format: date */
            date: string;
            name: string;
            /** Format: uuid */
            id?: string;
        };
        HolidayUpdate: {
            /** Format: date */
            date?: string;
            name?: string;
        };
        ImportProgress: {
            isRunning: boolean;
            savedRowCount: number;
            rowCount: number;
        };
        ImportResult: {
            isImported: boolean;
            sheetName: string | null;
            headerRow: number;
            rowCount: number;
            /** @description The rows that are imported, or would be. */
            newRowCount: number;
            duplicateCount: number;
            fields: {
                field: string;
                label: string;
                type: string;
                isRequired: boolean;
                acceptsDefault: boolean;
                isPermitted: boolean;
                choiceLabels: string[];
            }[];
            columns: {
                heading: string;
                sample: string;
                field: string | null;
            }[];
            questions: {
                /** @enum {string} */
                name: "dateOrder" | "decimalSeparator";
                row: number;
                column: string;
                field: string;
                text: string;
                options: {
                    value: string;
                    reading: string;
                }[];
            }[];
            problemCount: number;
            problems: {
                row: number | null;
                column: string | null;
                field: string;
                text: string;
                code: string;
                detail: string;
            }[];
            preview: {
                row: number;
                values: {
                    [key: string]: string;
                };
            }[];
        };
        Inbox: {
            items: components["schemas"]["InboxItem"][];
            unreadCount: number;
        };
        InboxItem: {
            /** @description Changes when the item has news, which makes it unread again. */
            key: string;
            /** @enum {string} */
            kind: "leaveToApprove" | "followUpDue" | "documentExpiring" | "taskAssigned" | "ticketAssigned" | "leadAssigned" | "ticketCommented" | "leaveDecided" | "payslipReady";
            /**
             * Format: uuid
             * @description Null for a summary of several records.
             */
            recordId: string | null;
            isRead: boolean;
            /** @description The record's name, title or subject. */
            title?: string;
            actorId?: string;
            /** Format: date-time */
            at?: string;
            employeeName?: string;
            comment?: string;
            /** @enum {string} */
            leaveType?: "annual" | "sick" | "unpaid";
            /** @enum {string} */
            leaveStatus?: "approved" | "rejected" | "cancelled";
            days?: number;
            /** Format: date */
            start?: string;
            /** Format: date */
            end?: string;
            /** Format: date */
            dueDate?: string;
        };
        InboxRead: {
            keys: string[];
        };
        Lead: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            name: string;
            company: string;
            /** Format: email */
            email: string | null;
            phone: string;
            source: string;
            /** @enum {string} */
            status: "new" | "contacted" | "qualified" | "converted" | "lost";
            value: string | null;
            /** Format: date */
            followUpDate: string | null;
            ownerId: string;
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields: {
                [key: string]: string | number | boolean | null;
            };
            /** Format: uuid */
            convertedAccountId: string | null;
            convertedAccountName: string | null;
            createdBy: string;
        };
        DuplicateLead: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            name: string;
            company: string;
            /** Format: email */
            email: string | null;
            phone: string;
            source: string;
            /** @enum {string} */
            status: "new" | "contacted" | "qualified" | "converted" | "lost";
            value: string | null;
            /** Format: date */
            followUpDate: string | null;
            ownerId: string;
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields: {
                [key: string]: string | number | boolean | null;
            };
            /** Format: uuid */
            convertedAccountId: string | null;
            convertedAccountName: string | null;
            createdBy: string;
            matchesEmail: boolean;
            matchesPhone: boolean;
        };
        LeadCreate: {
            name: string;
            company?: string;
            /** Format: email */
            email?: string | null;
            phone?: string;
            source?: string;
            /** @enum {string} */
            status?: "new" | "contacted" | "qualified" | "lost";
            value?: string | null;
            /** Format: date */
            followUpDate?: string | null;
            ownerId?: string;
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields?: {
                [key: string]: string | number | boolean | null;
            };
            /** Format: uuid */
            id?: string;
        };
        LeadUpdate: {
            name?: string;
            company?: string;
            /** Format: email */
            email?: string | null;
            phone?: string;
            source?: string;
            /** @enum {string} */
            status?: "new" | "contacted" | "qualified" | "lost";
            value?: string | null;
            /** Format: date */
            followUpDate?: string | null;
            ownerId?: string;
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields?: {
                [key: string]: string | number | boolean | null;
            };
        };
        LeadConversion: {
            /**
             * Format: uuid
             * @description An existing account. Without it, an account is created.
             */
            accountId?: string;
            /**
             * Format: uuid
             * @description The id to give the created account.
             */
            newAccountId?: string;
            /** @description The created account's name; by default the lead's company or name. */
            accountName?: string;
            /** @description Creates a project of this name for the account. */
            projectName?: string;
            /**
             * Format: uuid
             * @description The id to give the created project.
             */
            newProjectId?: string;
        };
        LeadActivity: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            leadId: string;
            sequenceNumber: number;
            /** @enum {string} */
            kind: "note" | "statusChange";
            text: string | null;
            /** @enum {string|null} */
            fromStatus: "new" | "contacted" | "qualified" | "converted" | "lost" | null;
            /** @enum {string|null} */
            toStatus: "new" | "contacted" | "qualified" | "converted" | "lost" | null;
            authorId: string;
            /** Format: date-time */
            at: string;
        };
        LeadNoteCreate: {
            /** Format: uuid */
            id?: string;
            text: string;
        };
        /** @description A new annual request may take up to balance.annual − pendingDays.annual days. */
        EmployeeLeaveBalance: {
            /**
             * Format: uuid
             * @description The same as employeeId.
             */
            id: string;
            /** Format: uuid */
            employeeId: string;
            employeeName: string;
            /** Format: date */
            hireDate: string;
            /** Format: date */
            terminationDate: string | null;
            balance: components["schemas"]["LeaveBalance"];
            pendingDays: components["schemas"]["LeaveBalance"];
        };
        LeaveBalanceEntry: {
            /** Format: uuid */
            id: string;
            sequenceNumber: number;
            /** Format: uuid */
            employeeId: string;
            employeeName: string;
            /** @enum {string} */
            type: "annual" | "sick";
            /** @enum {string} */
            kind: "opening" | "adjustment" | "approval" | "refund" | "expiry" | "allowance";
            /** @description Negative for a deduction. */
            days: number;
            balanceAfter: number;
            reason: string;
            /** Format: uuid */
            requestId: string | null;
            /** Format: date */
            requestStart: string | null;
            /** Format: date */
            requestEnd: string | null;
            /** @description Set for kinds expiry and allowance. */
            leaveYear: number | null;
            createdBy: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        LeaveAdjustment: {
            /** Format: uuid */
            id?: string;
            /** Format: uuid */
            employeeId: string;
            /** @enum {string} */
            type: "annual" | "sick";
            days: number;
            reason: string;
        };
        LeaveYear: {
            /** Format: uuid */
            id: string;
            year: number;
            annualAllowance: number;
            carryOverCap: number;
            sickAllowance: number | null;
            /** Format: date-time */
            createdAt: string;
        };
        LeaveYearPreview: {
            year: number;
            employeeCount: number;
            expiredDays: number;
            items: {
                /** Format: uuid */
                employeeId: string;
                employeeName: string;
                balance: components["schemas"]["LeaveBalance"];
                /** @description Annual days above the carry-over cap. */
                expiredDays: number;
                balanceAfter: components["schemas"]["LeaveBalance"];
            }[];
        };
        LeaveYearCreate: {
            /** Format: uuid */
            id?: string;
            /** @description The tenant's current year (default) or the next. */
            year?: number;
            annualAllowance: number;
            carryOverCap: number;
            /** @description Replaces sick balances. Without it they stay as they are. */
            sickAllowance?: number | null;
        };
        LeaveRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** @enum {string} */
            type: "annual" | "sick" | "unpaid";
            /** Format: date */
            start: string;
            /** Format: date */
            end: string;
            isHalfDay: boolean;
            reason: string;
            /** Format: uuid */
            employeeId: string;
            employeeName: string;
            days: number;
            countedDates: string[];
            /** @enum {string} */
            status: "pending" | "approved" | "rejected" | "cancelled";
            /** @description Who approved or rejected it. */
            approverId: string | null;
            comment: string;
            /** Format: date-time */
            decidedAt: string | null;
            cancelledBy: string | null;
            cancellationComment: string;
            /** @description Today's balance of this type. Null for unpaid leave. */
            balance: number | null;
            /** @description The balance once approved. Null unless pending. */
            balanceAfter: number | null;
            /** @description Unpaid leave with a day in a finalised payroll run. */
            isPayrollLocked: boolean;
            canApprove: boolean;
            canReject: boolean;
            canCancel: boolean;
            canEdit: boolean;
            canDelete: boolean;
        };
        OthersAway: {
            items: {
                /** Format: uuid */
                requestId: string;
                /** Format: uuid */
                employeeId: string;
                employeeName: string;
                /** @enum {string} */
                status: "pending" | "approved";
                /**
                 * Format: date
                 * @description The first day that the two requests share.
                 */
                start: string;
                /**
                 * Format: date
                 * @description The last day that the two requests share.
                 */
                end: string;
                isHalfDay: boolean;
            }[];
            totalCount: number;
        };
        LeaveRequestCreate: {
            /** @enum {string} */
            type: "annual" | "sick" | "unpaid";
            /** Format: date */
            start: string;
            /** Format: date */
            end: string;
            isHalfDay?: boolean;
            reason?: string;
            /** Format: uuid */
            id?: string;
            /**
             * Format: uuid
             * @description Defaults to the caller's employee.
             */
            employeeId?: string;
        };
        LeaveRequestUpdate: {
            /** @enum {string} */
            type?: "annual" | "sick" | "unpaid";
            /** Format: date */
            start?: string;
            /** Format: date */
            end?: string;
            isHalfDay?: boolean;
            reason?: string;
        };
        LeaveComment: {
            comment?: string;
        };
        LedgerEntry: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** @enum {string} */
            kind: "income" | "expense";
            amount: string;
            account: string;
            category: string;
            /** Format: date */
            date: string;
            memo: string;
            /** Format: uuid */
            payrollRunId: string | null;
            createdBy: string;
        };
        LedgerSuggestions: {
            accounts: string[];
            incomeCategories: string[];
            expenseCategories: string[];
        };
        LedgerBalances: {
            items: {
                account: string;
                balance: string;
            }[];
            total: string;
        };
        LedgerMonthlyTotals: {
            items: components["schemas"]["LedgerMonthTotal"][];
            income: string;
            expense: string;
            net: string;
        };
        LedgerCategoryTotals: {
            items: {
                /** @enum {string} */
                kind: "income" | "expense";
                category: string;
                total: string;
            }[];
        };
        LedgerEntryCreate: {
            /** @enum {string} */
            kind: "income" | "expense";
            amount: string;
            account: string;
            category: string;
            /** Format: date */
            date?: string;
            memo?: string;
            /** Format: uuid */
            id?: string;
        };
        LedgerEntryUpdate: {
            /** @enum {string} */
            kind?: "income" | "expense";
            amount?: string;
            account?: string;
            category?: string;
            /** Format: date */
            date?: string;
            memo?: string;
        };
        PayrollExpenseCreate: {
            account: string;
            category?: string;
            /** Format: date */
            date?: string;
            memo?: string;
            /** Format: uuid */
            id?: string;
        };
        Profile: {
            user: {
                id: string;
                email: string;
                isEmailVerified: boolean;
                displayName: string;
                /** Format: uuid */
                lastTenantId: string | null;
            };
            memberships: components["schemas"]["OwnMembership"][];
            invites: {
                /** Format: uuid */
                id: string;
                /** Format: uuid */
                tenantId: string;
                tenantName: string;
                roleName: string;
            }[];
        };
        OwnMembership: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            tenant: components["schemas"]["Tenant"];
            role: components["schemas"]["HeldRole"];
            /** Format: uuid */
            employeeId: string | null;
            /** @enum {string} */
            status: "invited" | "active" | "deactivated";
        };
        Tenant: {
            /** Format: uuid */
            id: string;
            name: string;
            currency: string;
            currencySymbol: string;
            currencyDecimals: number;
            timeZone: string;
            utcOffsets: {
                /** Format: date-time */
                from: string;
                minutes: number;
            }[];
            /** Format: date */
            today: string;
            /** @description 1 is Monday and 7 is Sunday */
            workWeek: number[];
            /** Format: time */
            lateThreshold: string;
            managesClients: boolean;
            /** Format: uuid */
            parentTenantId: string | null;
            /** @enum {string} */
            plan: "free" | "pro" | "business";
            /** @enum {string} */
            planStatus: "active" | "grace" | "expired";
            /** Format: date */
            planExpiresOn: string | null;
            /** @description Days, today included, until planStatus changes. Null when free or expired. */
            planDaysLeft: number | null;
            seatLimit: number;
            seatsUsed: number;
            /** Format: date-time */
            createdAt: string;
        };
        HeldRole: {
            /** Format: uuid */
            id: string;
            name: string;
            system: boolean;
            permissions: components["schemas"]["Permissions"];
            scopes: components["schemas"]["Scopes"];
        };
        Permissions: {
            employees?: ("view" | "create" | "edit" | "delete")[];
            attendance?: ("view" | "create" | "edit" | "delete" | "approve")[];
            leave?: ("view" | "create" | "edit" | "delete" | "approve")[];
            payroll?: ("view" | "create" | "edit" | "delete" | "approve")[];
            documents?: ("view" | "create" | "edit" | "delete")[];
            leads?: ("view" | "create" | "edit" | "delete")[];
            accounts?: ("view" | "create" | "edit" | "delete")[];
            projects?: ("view" | "create" | "edit" | "delete")[];
            tasks?: ("view" | "create" | "edit" | "delete")[];
            tickets?: ("view" | "create" | "edit" | "delete")[];
            assets?: ("view" | "create" | "edit" | "delete")[];
            ledger?: ("view" | "create" | "edit" | "delete")[];
            members?: ("view" | "create" | "edit" | "delete")[];
            roles?: ("view" | "create" | "edit" | "delete")[];
            tenant?: ("view" | "create" | "edit" | "delete")[];
            subscription?: ("view" | "create" | "edit" | "delete")[];
            clients?: ("view" | "create" | "edit" | "delete")[];
            audit?: ("view" | "create" | "edit" | "delete")[];
        };
        Scopes: {
            /** @enum {string} */
            employees?: "own" | "team" | "all";
            /** @enum {string} */
            attendance?: "own" | "team" | "all";
            /** @enum {string} */
            leave?: "own" | "team" | "all";
            /** @enum {string} */
            payroll?: "own" | "all";
            /** @enum {string} */
            documents?: "own" | "all";
            /** @enum {string} */
            leads?: "own" | "team" | "all";
            /** @enum {string} */
            accounts?: "all";
            /** @enum {string} */
            projects?: "own" | "team" | "all";
            /** @enum {string} */
            tasks?: "own" | "team" | "all";
            /** @enum {string} */
            tickets?: "own" | "team" | "all";
            /** @enum {string} */
            assets?: "own" | "team" | "all";
            /** @enum {string} */
            ledger?: "all";
            /** @enum {string} */
            members?: "all";
            /** @enum {string} */
            roles?: "all";
            /** @enum {string} */
            tenant?: "all";
            /** @enum {string} */
            subscription?: "all";
            /** @enum {string} */
            clients?: "all";
            /** @enum {string} */
            audit?: "all";
        };
        ProfileUpdate: {
            displayName?: string;
            /** Format: uuid */
            lastTenantId?: string | null;
        };
        SolelyAdministeredTenants: {
            items: {
                /** Format: uuid */
                id: string;
                name: string;
            }[];
        };
        Member: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            userId: string | null;
            displayName: string | null;
            email: string;
            invitedEmail: string;
            /** Format: uuid */
            roleId: string;
            roleName: string;
            /** Format: uuid */
            employeeId: string | null;
            /** @enum {string} */
            status: "invited" | "active" | "deactivated";
        };
        AssignableRoles: {
            items: {
                /** Format: uuid */
                id: string;
                name: string;
                system: boolean;
            }[];
        };
        MemberUpdate: {
            /** Format: uuid */
            roleId?: string;
            /** @enum {string} */
            status?: "active" | "deactivated";
        };
        InviteCreate: {
            /** Format: uuid */
            id?: string;
            /** Format: email */
            email: string;
            /** Format: uuid */
            roleId: string;
        };
        PayrollRun: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date */
            periodStart: string;
            /** Format: date */
            periodEnd: string;
            /** @enum {string} */
            status: "draft" | "finalised";
            totalNet: string;
            workingDays: number;
            payslipCount: number;
            /** @description Matches GET /payslips?runId=…&isPartPaid=true. */
            partPaidCount: number;
            /** @description Matches GET /payroll/{id}/left-out. */
            leftOutCount: number;
            /** Format: date-time */
            finalisedAt: string | null;
            finalisedBy: string | null;
        };
        PayrollPeriod: {
            /** Format: date */
            periodStart: string;
            /** Format: date */
            periodEnd: string;
            workingDays: number;
        };
        PayrollOmission: {
            /**
             * Format: uuid
             * @description Equals employeeId, which is unique within a run.
             */
            id: string;
            /** Format: uuid */
            employeeId: string;
            employeeName: string;
            /** @enum {string} */
            reason: "noSalary" | "hiredAfterPeriod" | "leftBeforePeriod" | "noWorkingDays";
        };
        PayrollRunChecks: {
            /** @description Employees whose figures have changed since the draft. Finalising needs 0. */
            outdatedCount: number;
            /** @description The first 20. */
            outdatedEmployees: {
                /** Format: uuid */
                employeeId: string;
                employeeName: string;
            }[];
            /** @description Employees left out for want of a base salary. */
            noSalaryCount: number;
            /** @description Pending unpaid requests in the period, which cannot be approved after finalising. */
            pendingUnpaidLeaveCount: number;
        };
        PayrollRunCreate: {
            /** Format: uuid */
            id?: string;
            /** Format: date */
            periodStart: string;
            /** Format: date */
            periodEnd: string;
        };
        Payslip: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: uuid */
            runId: string;
            /** @enum {string} */
            status: "draft" | "finalised";
            /** Format: date */
            periodStart: string;
            /** Format: date */
            periodEnd: string;
            /** Format: uuid */
            employeeId: string;
            employeeName: string;
            employeeTitle: string;
            employeeDepartment: string;
            /**
             * Format: date
             * @description Set when working days precede it.
             */
            hireDate: string | null;
            /**
             * Format: date
             * @description Set when working days follow it.
             */
            terminationDate: string | null;
            workingDays: number;
            notEmployedDays: number;
            unpaidLeaveDays: number;
            paidDays: number;
            isPartPaid: boolean;
            base: string;
            notEmployedAmount: string;
            unpaidLeaveAmount: string;
            allowances: string;
            deductions: string;
            /** @description The part of deductions that exceeds the pay. */
            uncollectedDeductions: string;
            /** @description base − notEmployedAmount − unpaidLeaveAmount + allowances − deductions + uncollectedDeductions */
            net: string;
            isAllowancesEdited: boolean;
            isDeductionsEdited: boolean;
        };
        /** @description null restores the employee's recurring amount. */
        PayslipUpdate: {
            allowances?: string | null;
            deductions?: string | null;
        };
        Project: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            name: string;
            description: string;
            /** Format: uuid */
            accountId: string | null;
            /** @enum {string} */
            status: "planned" | "active" | "onHold" | "done";
            memberIds: string[];
            /** Format: date */
            dueDate: string | null;
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields: {
                [key: string]: string | number | boolean | null;
            };
            accountName: string | null;
            taskCount: number;
            doneTaskCount: number;
            createdBy: string;
        };
        DirectoryProject: {
            /** Format: uuid */
            id: string;
            name: string;
            isOpen: boolean;
        };
        ProjectCreate: {
            name: string;
            description?: string;
            /** Format: uuid */
            accountId?: string | null;
            /** @enum {string} */
            status?: "planned" | "active" | "onHold" | "done";
            memberIds?: string[];
            /** Format: date */
            dueDate?: string | null;
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields?: {
                [key: string]: string | number | boolean | null;
            };
            /** Format: uuid */
            id?: string;
        };
        ProjectUpdate: {
            name?: string;
            description?: string;
            /** Format: uuid */
            accountId?: string | null;
            /** @enum {string} */
            status?: "planned" | "active" | "onHold" | "done";
            memberIds?: string[];
            /** Format: date */
            dueDate?: string | null;
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields?: {
                [key: string]: string | number | boolean | null;
            };
        };
        Role: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            name: string;
            system: boolean;
            permissions: components["schemas"]["Permissions"];
            scopes: components["schemas"]["Scopes"];
            memberCount: number;
        };
        RoleOptions: {
            modules: {
                name: string;
                actions: string[];
                scopes: ("own" | "team" | "all")[];
                /** @enum {string} */
                defaultScope: "own" | "team" | "all";
            }[];
            templates: {
                name: string;
                description: string;
                permissions: components["schemas"]["Permissions"];
                scopes: components["schemas"]["Scopes"];
            }[];
        };
        RoleCreate: {
            /** Format: uuid */
            id?: string;
            name: string;
            permissions?: components["schemas"]["Permissions"];
            scopes?: components["schemas"]["Scopes"];
        };
        RoleUpdate: {
            name?: string;
            permissions?: components["schemas"]["Permissions"];
            scopes?: components["schemas"]["Scopes"];
        };
        SearchResults: {
            employees?: {
                items: components["schemas"]["Employee"][];
                nextCursor: string | null;
            };
            leads?: {
                items: components["schemas"]["Lead"][];
                nextCursor: string | null;
            };
            accounts?: {
                items: components["schemas"]["Account"][];
                nextCursor: string | null;
            };
            projects?: {
                items: components["schemas"]["Project"][];
                nextCursor: string | null;
            };
            tasks?: {
                items: components["schemas"]["Task"][];
                nextCursor: string | null;
            };
            tickets?: {
                items: components["schemas"]["TicketListItem"][];
                nextCursor: string | null;
            };
            assets?: {
                items: components["schemas"]["AssetListItem"][];
                nextCursor: string | null;
            };
        };
        TicketListItem: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            subject: string;
            description: string;
            /** Format: uuid */
            accountId: string | null;
            assigneeId: string | null;
            /** @enum {string} */
            priority: "low" | "med" | "high";
            /** @enum {string} */
            status: "open" | "inProgress" | "resolved" | "closed";
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields: {
                [key: string]: string | number | boolean | null;
            };
            number: number;
            accountName: string | null;
            commentCount: number;
            createdBy: string;
        };
        Subscription: {
            /** @enum {string} */
            plan: "free" | "pro" | "business";
            /** @enum {string} */
            planStatus: "active" | "grace" | "expired";
            /** Format: date */
            planExpiresOn: string | null;
            /** @description Days, today included, until planStatus changes. Null when free or expired. */
            planDaysLeft: number | null;
            seatLimit: number;
            seatsUsed: number;
            pendingOrder: components["schemas"]["PlanOrder"] | null;
            plans: {
                /** @enum {string} */
                plan: "free" | "pro" | "business";
                seatLimit: number;
            }[];
        };
        PlanOrder: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** @enum {string} */
            plan: "free" | "pro" | "business";
            /** @enum {string} */
            status: "pending" | "confirmed" | "cancelled";
            createdBy: string;
        };
        PlanOrderCreate: {
            /** Format: uuid */
            id?: string;
            /** @enum {string} */
            plan: "free" | "pro" | "business";
        };
        TaskCreate: {
            title: string;
            description?: string;
            /** Format: uuid */
            projectId?: string | null;
            assigneeId?: string | null;
            /** Format: date */
            dueDate?: string | null;
            /** @enum {string} */
            priority?: "low" | "med" | "high";
            /** @enum {string} */
            status?: "todo" | "doing" | "done";
            /** Format: uuid */
            id?: string;
        };
        TaskUpdate: {
            title?: string;
            description?: string;
            /** Format: uuid */
            projectId?: string | null;
            assigneeId?: string | null;
            /** Format: date */
            dueDate?: string | null;
            /** @enum {string} */
            priority?: "low" | "med" | "high";
            /** @enum {string} */
            status?: "todo" | "doing" | "done";
        };
        LocaleOptions: {
            currencies: {
                code: string;
                name: string;
                symbol: string;
                decimals: number;
            }[];
            timeZones: string[];
        };
        TenantCreate: {
            /** Format: uuid */
            id?: string;
            name: string;
            currency: string;
            timeZone: string;
            /**
             * Format: uuid
             * @description Creates a client of this tenant, which X-Tenant-Id must name too
             */
            parentTenantId?: string | null;
            /**
             * Format: email
             * @description Invites this address as a second Tenant Admin
             */
            adminEmail?: string | null;
        };
        CurrencyLock: {
            isLocked: boolean;
        };
        TenantUpdate: {
            name?: string;
            currency?: string;
            managesClients?: boolean;
            timeZone?: string;
            /** @description 1 is Monday and 7 is Sunday */
            workWeek?: number[];
            /** Format: time */
            lateThreshold?: string;
        };
        TenantDelete: {
            /** @description The tenant's name, as confirmation */
            name: string;
        };
        Ticket: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            tenantId: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            subject: string;
            description: string;
            /** Format: uuid */
            accountId: string | null;
            assigneeId: string | null;
            /** @enum {string} */
            priority: "low" | "med" | "high";
            /** @enum {string} */
            status: "open" | "inProgress" | "resolved" | "closed";
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields: {
                [key: string]: string | number | boolean | null;
            };
            number: number;
            accountName: string | null;
            commentCount: number;
            createdBy: string;
            comments: components["schemas"]["TicketComment"][];
        };
        TicketComment: {
            /** Format: uuid */
            id: string;
            authorId: string;
            text: string;
            /** Format: date-time */
            at: string;
        };
        TicketCreate: {
            subject: string;
            description?: string;
            /** Format: uuid */
            accountId?: string | null;
            assigneeId?: string | null;
            /** @enum {string} */
            priority?: "low" | "med" | "high";
            /** @enum {string} */
            status?: "open" | "inProgress" | "resolved" | "closed";
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields?: {
                [key: string]: string | number | boolean | null;
            };
            /** Format: uuid */
            id?: string;
        };
        TicketUpdate: {
            subject?: string;
            description?: string;
            /** Format: uuid */
            accountId?: string | null;
            assigneeId?: string | null;
            /** @enum {string} */
            priority?: "low" | "med" | "high";
            /** @enum {string} */
            status?: "open" | "inProgress" | "resolved" | "closed";
            /** @description Values by custom field id; a choice is its id. Null or empty text is no value. */
            customFields?: {
                [key: string]: string | number | boolean | null;
            };
        };
        TicketCommentCreate: {
            /** Format: uuid */
            id?: string;
            text: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    listAccounts: {
        parameters: {
            query?: {
                name?: string;
                contactEmail?: string;
                createdFromLeadId?: string;
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Account"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createAccount: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listAccountNames: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["DirectoryAccount"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteCustomerAccount: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listAssets: {
        parameters: {
            query?: {
                tag?: string;
                name?: string;
                serialNumber?: string;
                assignedEmployeeId?: string;
                condition?: "good" | "repair" | "retired";
                category?: string;
                isAssigned?: "true" | "false";
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["AssetListItem"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createAsset: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssetCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Asset"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getAssetSuggestions: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssetSuggestions"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getAsset: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Asset"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteAsset: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateAsset: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssetUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Asset"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    assignAsset: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssetAssign"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Asset"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    returnAsset: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssetReturn"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Asset"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listAttendanceRecords: {
        parameters: {
            query?: {
                employeeId?: string;
                date?: string;
                from?: string;
                to?: string;
                status?: "present" | "late" | "incomplete";
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["AttendanceRecord"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    checkIn: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CheckIn"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AttendanceRecord"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getAttendanceRoster: {
        parameters: {
            query?: {
                date?: string;
                /** @description "expected" is a working day without a check-in whose late threshold has not passed. */
                status?: "late" | "absent" | "incomplete" | "present" | "expected" | "onLeave" | "dayOff";
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AttendanceRoster"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getAttendanceHistory: {
        parameters: {
            query?: {
                /** @description Defaults to the caller's employee. */
                employeeId?: string;
                /** @description Defaults to the first day of the month of "to". */
                from?: string;
                /** @description Defaults to today. */
                to?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AttendanceHistory"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getAttendanceRecord: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AttendanceRecord"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteAttendanceRecord: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    correctAttendanceRecord: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AttendanceCorrection"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AttendanceRecord"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    checkOut: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CheckOut"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AttendanceRecord"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    addMissingAttendanceRecord: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MissingAttendanceRecord"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AttendanceRecord"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listAuditEntries: {
        parameters: {
            query?: {
                recordId?: string;
                actorId?: string;
                module?: "accounts" | "assets" | "attendance" | "tenant" | "documents" | "payroll" | "employees" | "leads" | "leave" | "ledger" | "members" | "subscription" | "projects" | "roles" | "tasks" | "tickets";
                action?: "insert" | "update" | "delete";
                from?: string;
                to?: string;
                limit?: number;
                cursor?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["AuditEntry"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getSignInConfig: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInConfig"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionCreate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    refreshSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshToken"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TokenPair"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    endSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshToken"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listTenantOverviews: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TenantOverviewList"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listCustomFields: {
        parameters: {
            query?: {
                collection?: "employees" | "leads" | "accounts" | "projects" | "tickets" | "assets";
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["CustomField"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createCustomField: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CustomFieldCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CustomField"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateCustomField: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CustomFieldUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CustomField"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getDashboard: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Dashboard"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listMemberNames: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["DirectoryMember"][];
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listEmployeeNames: {
        parameters: {
            query?: {
                isTerminated?: "true" | "false";
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["DirectoryEmployee"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listDocuments: {
        parameters: {
            query?: {
                employeeId?: string;
                category?: string;
                fileName?: string;
                expiresOn?: string;
                uploadedBy?: string;
                expiryStatus?: "valid" | "expiring" | "expired";
                /** @description Whether it is expiring or expired. */
                isFlagged?: "true" | "false";
                sort?: "newest" | "expiresOn";
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Document"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createDocument: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: uuid */
                    id?: string;
                    /** Format: uuid */
                    employeeId: string;
                    category: string;
                    expiresOn?: string | "";
                    /** @description Defaults to the name of the file part. */
                    fileName?: string;
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getDocumentSuggestions: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DocumentSuggestions"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getDocument: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteDocument: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateDocument: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DocumentUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Document"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    downloadDocument: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                    "image/jpeg": string;
                    "image/png": string;
                    "image/webp": string;
                    "image/gif": string;
                    "image/heic": string;
                    "image/heif": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listEmployees: {
        parameters: {
            query?: {
                fullName?: string;
                department?: string;
                title?: string;
                /** @description Reads as "terminated" after the terminationDate, and never before it. */
                status?: "active" | "onLeave" | "terminated";
                email?: string;
                managerId?: string;
                hireDate?: string;
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Employee"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createEmployee: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmployeeCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Employee"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listDepartments: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DepartmentList"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getEmployee: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Employee"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteEmployee: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateEmployee: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EmployeeUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Employee"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportEmployees: {
        parameters: {
            query?: {
                fullName?: string;
                department?: string;
                title?: string;
                /** @description Reads as "terminated" after the terminationDate, and never before it. */
                status?: "active" | "onLeave" | "terminated";
                email?: string;
                managerId?: string;
                hireDate?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportLeads: {
        parameters: {
            query?: {
                status?: "new" | "contacted" | "qualified" | "converted" | "lost";
                ownerId?: string;
                name?: string;
                company?: string;
                email?: string;
                phone?: string;
                source?: string;
                followUpDate?: string;
                convertedAccountId?: string;
                isFollowUpDue?: "true" | "false";
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportAccounts: {
        parameters: {
            query?: {
                name?: string;
                contactEmail?: string;
                createdFromLeadId?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportAssets: {
        parameters: {
            query?: {
                tag?: string;
                name?: string;
                serialNumber?: string;
                assignedEmployeeId?: string;
                condition?: "good" | "repair" | "retired";
                category?: string;
                isAssigned?: "true" | "false";
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportLedgerEntries: {
        parameters: {
            query?: {
                kind?: "income" | "expense";
                account?: string;
                category?: string;
                date?: string;
                from?: string;
                to?: string;
                payrollRunId?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportAttendanceRecords: {
        parameters: {
            query?: {
                employeeId?: string;
                date?: string;
                from?: string;
                to?: string;
                status?: "present" | "late" | "incomplete";
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportLeaveRequests: {
        parameters: {
            query?: {
                employeeId?: string;
                type?: "annual" | "sick" | "unpaid";
                status?: "pending" | "approved" | "rejected" | "cancelled";
                approverId?: string;
                start?: string;
                end?: string;
                awaitsMyDecision?: "true" | "false";
                /** @description Requests that end on or after this date. */
                from?: string;
                /** @description Requests that start on or before this date. */
                to?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportPayrollRuns: {
        parameters: {
            query?: {
                periodStart?: string;
                periodEnd?: string;
                status?: "draft" | "finalised";
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportPayslips: {
        parameters: {
            query?: {
                runId?: string;
                employeeId?: string;
                periodStart?: string;
                periodEnd?: string;
                status?: "draft" | "finalised";
                isPartPaid?: "true" | "false";
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportDocuments: {
        parameters: {
            query?: {
                employeeId?: string;
                category?: string;
                fileName?: string;
                expiresOn?: string;
                uploadedBy?: string;
                expiryStatus?: "valid" | "expiring" | "expired";
                /** @description Whether it is expiring or expired. */
                isFlagged?: "true" | "false";
                sort?: "newest" | "expiresOn";
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportProjects: {
        parameters: {
            query?: {
                status?: "planned" | "active" | "onHold" | "done";
                accountId?: string;
                name?: string;
                dueDate?: string;
                memberId?: string;
                isOpen?: "true" | "false";
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportTasks: {
        parameters: {
            query?: {
                title?: string;
                status?: "todo" | "doing" | "done";
                priority?: "low" | "med" | "high";
                assigneeId?: string;
                dueDate?: string;
                projectId?: string;
                isOpen?: "true" | "false";
                isOverdue?: "true" | "false";
                sort?: "newest" | "dueDate";
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportTickets: {
        parameters: {
            query?: {
                number?: number;
                subject?: string;
                status?: "open" | "inProgress" | "resolved" | "closed";
                priority?: "low" | "med" | "high";
                assigneeId?: string;
                accountId?: string;
                isOpen?: "true" | "false";
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    exportMembers: {
        parameters: {
            query?: {
                status?: "invited" | "active" | "deactivated";
                userId?: string;
                roleId?: string;
                employeeId?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listHolidays: {
        parameters: {
            query?: {
                from?: string;
                to?: string;
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Holiday"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createHoliday: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HolidayCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Holiday"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteHoliday: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateHoliday: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HolidayUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Holiday"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getImportProgress: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportProgress"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    importEmployees: {
        parameters: {
            query?: {
                /** @description Checks the file and writes nothing. */
                dryRun?: "true" | "false";
            };
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * @description Checks the file and writes nothing.
                     * @enum {string}
                     */
                    dryRun?: "true" | "false";
                    /** @description A JSON array with a field or null for each column. By default the suggested mapping. */
                    mapping?: string;
                    /** @description A JSON object with the text, by field, for fields that have no column. */
                    defaults?: string;
                    /**
                     * @description How to read a date such as 03/04/2026.
                     * @enum {string}
                     */
                    dateOrder?: "dayFirst" | "monthFirst";
                    /**
                     * @description How to read a number such as 1.234.
                     * @enum {string}
                     */
                    decimalSeparator?: "period" | "comma";
                    /**
                     * @description What to do with rows that equal existing records.
                     * @enum {string}
                     */
                    duplicates?: "skip" | "import";
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    importLeads: {
        parameters: {
            query?: {
                /** @description Checks the file and writes nothing. */
                dryRun?: "true" | "false";
            };
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * @description Checks the file and writes nothing.
                     * @enum {string}
                     */
                    dryRun?: "true" | "false";
                    /** @description A JSON array with a field or null for each column. By default the suggested mapping. */
                    mapping?: string;
                    /** @description A JSON object with the text, by field, for fields that have no column. */
                    defaults?: string;
                    /**
                     * @description How to read a date such as 03/04/2026.
                     * @enum {string}
                     */
                    dateOrder?: "dayFirst" | "monthFirst";
                    /**
                     * @description How to read a number such as 1.234.
                     * @enum {string}
                     */
                    decimalSeparator?: "period" | "comma";
                    /**
                     * @description What to do with rows that equal existing records.
                     * @enum {string}
                     */
                    duplicates?: "skip" | "import";
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    importAccounts: {
        parameters: {
            query?: {
                /** @description Checks the file and writes nothing. */
                dryRun?: "true" | "false";
            };
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * @description Checks the file and writes nothing.
                     * @enum {string}
                     */
                    dryRun?: "true" | "false";
                    /** @description A JSON array with a field or null for each column. By default the suggested mapping. */
                    mapping?: string;
                    /** @description A JSON object with the text, by field, for fields that have no column. */
                    defaults?: string;
                    /**
                     * @description How to read a date such as 03/04/2026.
                     * @enum {string}
                     */
                    dateOrder?: "dayFirst" | "monthFirst";
                    /**
                     * @description How to read a number such as 1.234.
                     * @enum {string}
                     */
                    decimalSeparator?: "period" | "comma";
                    /**
                     * @description What to do with rows that equal existing records.
                     * @enum {string}
                     */
                    duplicates?: "skip" | "import";
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    importAssets: {
        parameters: {
            query?: {
                /** @description Checks the file and writes nothing. */
                dryRun?: "true" | "false";
            };
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * @description Checks the file and writes nothing.
                     * @enum {string}
                     */
                    dryRun?: "true" | "false";
                    /** @description A JSON array with a field or null for each column. By default the suggested mapping. */
                    mapping?: string;
                    /** @description A JSON object with the text, by field, for fields that have no column. */
                    defaults?: string;
                    /**
                     * @description How to read a date such as 03/04/2026.
                     * @enum {string}
                     */
                    dateOrder?: "dayFirst" | "monthFirst";
                    /**
                     * @description How to read a number such as 1.234.
                     * @enum {string}
                     */
                    decimalSeparator?: "period" | "comma";
                    /**
                     * @description What to do with rows that equal existing records.
                     * @enum {string}
                     */
                    duplicates?: "skip" | "import";
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    importLedger: {
        parameters: {
            query?: {
                /** @description Checks the file and writes nothing. */
                dryRun?: "true" | "false";
            };
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /**
                     * @description Checks the file and writes nothing.
                     * @enum {string}
                     */
                    dryRun?: "true" | "false";
                    /** @description A JSON array with a field or null for each column. By default the suggested mapping. */
                    mapping?: string;
                    /** @description A JSON object with the text, by field, for fields that have no column. */
                    defaults?: string;
                    /**
                     * @description How to read a date such as 03/04/2026.
                     * @enum {string}
                     */
                    dateOrder?: "dayFirst" | "monthFirst";
                    /**
                     * @description How to read a number such as 1.234.
                     * @enum {string}
                     */
                    decimalSeparator?: "period" | "comma";
                    /**
                     * @description What to do with rows that equal existing records.
                     * @enum {string}
                     */
                    duplicates?: "skip" | "import";
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getInbox: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Inbox"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    markInboxItemsRead: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InboxRead"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listLeads: {
        parameters: {
            query?: {
                status?: "new" | "contacted" | "qualified" | "converted" | "lost";
                ownerId?: string;
                name?: string;
                company?: string;
                email?: string;
                phone?: string;
                source?: string;
                followUpDate?: string;
                convertedAccountId?: string;
                isFollowUpDue?: "true" | "false";
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Lead"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createLead: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LeadCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Lead"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getLeadSummary: {
        parameters: {
            query?: {
                ownerId?: string;
                isFollowUpDue?: "true" | "false";
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeadSummary"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listLeadDuplicates: {
        parameters: {
            query?: {
                email?: string;
                phone?: string;
                excludeId?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["DuplicateLead"][];
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getLead: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Lead"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteLead: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateLead: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LeadUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Lead"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    convertLead: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LeadConversion"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Lead"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listLeadActivity: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["LeadActivity"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createLeadNote: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LeadNoteCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeadActivity"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listLeaveBalances: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["EmployeeLeaveBalance"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getLeaveBalance: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                employeeId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EmployeeLeaveBalance"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listLeaveBalanceEntries: {
        parameters: {
            query?: {
                employeeId?: string;
                type?: "annual" | "sick";
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["LeaveBalanceEntry"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    adjustLeaveBalance: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LeaveAdjustment"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveBalanceEntry"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listLeaveYears: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["LeaveYear"][];
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    startLeaveYear: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LeaveYearCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveYear"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    previewLeaveYear: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LeaveYearCreate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveYearPreview"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listLeaveRequests: {
        parameters: {
            query?: {
                employeeId?: string;
                type?: "annual" | "sick" | "unpaid";
                status?: "pending" | "approved" | "rejected" | "cancelled";
                approverId?: string;
                start?: string;
                end?: string;
                awaitsMyDecision?: "true" | "false";
                /** @description Requests that end on or after this date. */
                from?: string;
                /** @description Requests that start on or before this date. */
                to?: string;
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["LeaveRequest"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createLeaveRequest: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LeaveRequestCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveRequest"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getLeaveSummary: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveSummary"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getLeaveRequest: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveRequest"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteLeaveRequest: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateLeaveRequest: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LeaveRequestUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveRequest"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listOthersAway: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OthersAway"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    approveLeaveRequest: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LeaveComment"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveRequest"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    rejectLeaveRequest: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LeaveComment"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveRequest"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    cancelLeaveRequest: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LeaveComment"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LeaveRequest"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listLedgerEntries: {
        parameters: {
            query?: {
                kind?: "income" | "expense";
                account?: string;
                category?: string;
                date?: string;
                from?: string;
                to?: string;
                payrollRunId?: string;
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["LedgerEntry"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createLedgerEntry: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LedgerEntryCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LedgerEntry"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getLedgerSuggestions: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LedgerSuggestions"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getLedgerBalances: {
        parameters: {
            query?: {
                kind?: "income" | "expense";
                account?: string;
                category?: string;
                date?: string;
                from?: string;
                to?: string;
                payrollRunId?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LedgerBalances"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getLedgerMonthlyTotals: {
        parameters: {
            query?: {
                kind?: "income" | "expense";
                account?: string;
                category?: string;
                date?: string;
                from?: string;
                to?: string;
                payrollRunId?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LedgerMonthlyTotals"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getLedgerCategoryTotals: {
        parameters: {
            query?: {
                kind?: "income" | "expense";
                account?: string;
                category?: string;
                date?: string;
                from?: string;
                to?: string;
                payrollRunId?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LedgerCategoryTotals"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getLedgerEntry: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LedgerEntry"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteLedgerEntry: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateLedgerEntry: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LedgerEntryUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LedgerEntry"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    recordPayrollExpense: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PayrollExpenseCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LedgerEntry"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteOwnAccount: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    leaveTenant: {
        parameters: {
            query?: {
                /** @description The id of the member who becomes a Tenant Admin as the calling one leaves */
                successorId?: string;
            };
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                tenantId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    endAllSessions: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listSolelyAdministeredTenants: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SolelyAdministeredTenants"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listMembers: {
        parameters: {
            query?: {
                status?: "invited" | "active" | "deactivated";
                userId?: string;
                roleId?: string;
                employeeId?: string;
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Member"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listAssignableRoles: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssignableRoles"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getMember: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Member"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateMember: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MemberUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Member"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createInvite: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Member"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    revokeInvite: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    acceptInvite: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnMembership"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    declineInvite: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listPayrollRuns: {
        parameters: {
            query?: {
                periodStart?: string;
                periodEnd?: string;
                status?: "draft" | "finalised";
                limit?: number;
                cursor?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["PayrollRun"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createPayrollRun: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PayrollRunCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayrollRun"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getNextPayrollPeriod: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayrollPeriod"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getPayrollRun: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayrollRun"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deletePayrollRun: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listPayrollOmissions: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["PayrollOmission"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getPayrollRunChecks: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayrollRunChecks"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    recalculatePayrollRun: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayrollRun"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    finalisePayrollRun: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PayrollRun"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listPayslips: {
        parameters: {
            query?: {
                runId?: string;
                employeeId?: string;
                periodStart?: string;
                periodEnd?: string;
                status?: "draft" | "finalised";
                isPartPaid?: "true" | "false";
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Payslip"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getPayslip: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Payslip"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updatePayslip: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PayslipUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Payslip"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    downloadPayslip: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listProjects: {
        parameters: {
            query?: {
                status?: "planned" | "active" | "onHold" | "done";
                accountId?: string;
                name?: string;
                dueDate?: string;
                memberId?: string;
                isOpen?: "true" | "false";
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Project"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createProject: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProjectCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Project"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listProjectNames: {
        parameters: {
            query?: {
                isOpen?: "true" | "false";
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["DirectoryProject"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getProject: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Project"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteProject: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateProject: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProjectUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Project"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listRoles: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Role"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createRole: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RoleCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Role"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getRoleOptions: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoleOptions"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getRole: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Role"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteRole: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateRole: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RoleUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Role"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    searchRecords: {
        parameters: {
            query: {
                query: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SearchResults"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getSubscription: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Subscription"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createPlanOrder: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlanOrderCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlanOrder"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    cancelPlanOrder: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlanOrder"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listTasks: {
        parameters: {
            query?: {
                title?: string;
                status?: "todo" | "doing" | "done";
                priority?: "low" | "med" | "high";
                assigneeId?: string;
                dueDate?: string;
                projectId?: string;
                isOpen?: "true" | "false";
                isOverdue?: "true" | "false";
                sort?: "newest" | "dueDate";
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Task"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createTask: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getTask: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteTask: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateTask: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getLocaleOptions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LocaleOptions"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createTenant: {
        parameters: {
            query?: never;
            header?: {
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TenantCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tenant"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getTenant: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tenant"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteTenant: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TenantDelete"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateTenant: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TenantUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tenant"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getCurrencyLock: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CurrencyLock"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listTickets: {
        parameters: {
            query?: {
                number?: number;
                subject?: string;
                status?: "open" | "inProgress" | "resolved" | "closed";
                priority?: "low" | "med" | "high";
                assigneeId?: string;
                accountId?: string;
                isOpen?: "true" | "false";
                limit?: number;
                cursor?: string;
                search?: string;
            };
            header: {
                "X-Tenant-Id": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["TicketListItem"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createTicket: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Ticket"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getTicket: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Ticket"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteTicket: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateTicket: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Ticket"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createTicketComment: {
        parameters: {
            query?: never;
            header: {
                "X-Tenant-Id": string;
                "Idempotency-Key"?: string;
            };
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TicketCommentCreate"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TicketComment"];
                };
            };
            /** @description Problem details */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
}
