-- Who may read which audit records. A table that neither function names is hidden from everyone.

-- The audited tables whose module the caller may view with scope 'all'.
create function app.list_unscoped_audit_tables() returns text[]
language sql stable parallel safe
return array(
  select unnest(table_names)
  from (values
    ('accounts', array['accounts']),
    ('assets', array['assets']),
    ('attendance', array['attendance_records']),
    ('documents', array['documents']),
    ('employees', array['employees']),
    ('leads', array['leads', 'lead_activities']),
    ('leave', array['leave_requests', 'leave_balance_entries', 'leave_years']),
    ('ledger', array['ledger_entries']),
    ('members', array['memberships']),
    ('payroll', array['employee_pay', 'payroll_runs', 'payslips']),
    ('projects', array['projects', 'project_members']),
    ('roles', array['roles']),
    ('subscription', array['plan_orders']),
    ('tasks', array['tasks']),
    ('tenant', array['tenants', 'holidays', 'custom_fields']),
    ('tickets', array['tickets', 'ticket_comments'])
  ) as modules (module, table_names)
  where app.has_permission(module || ':view') and app.has_full_scope(module)
);

-- For scope 'own' or 'team'. It runs with the caller's rights, so the subject's own policies decide.
-- Payslips are absent on purpose: their audit records hold the figures of drafts.
create function app.is_audit_subject_visible(table_name text, subject_id uuid) returns boolean
language plpgsql stable as $$
begin
  case table_name
    when 'assets' then return exists (select from assets where id = subject_id);
    when 'attendance_records' then return exists (select from attendance_records where id = subject_id);
    when 'documents' then return exists (select from documents where id = subject_id);
    when 'employee_pay' then return exists (select from employee_pay where id = subject_id);
    when 'employees' then return exists (select from employees where id = subject_id);
    when 'leads', 'lead_activities' then return exists (select from leads where id = subject_id);
    when 'leave_balance_entries' then return exists (select from leave_employees where id = subject_id);
    when 'leave_requests' then return exists (select from leave_requests where id = subject_id);
    when 'projects', 'project_members' then return exists (select from projects where id = subject_id);
    when 'tasks' then return exists (select from tasks where id = subject_id);
    when 'tickets', 'ticket_comments' then return exists (select from tickets where id = subject_id);
    else return false;
  end case;
end
$$;

create policy audit_view on audit_records for select to firmstead_app
  using (
    tenant_id = (select app.get_permitted_tenant_id('audit:view'))
    and (
      table_name = any ((select app.list_unscoped_audit_tables())::text[])
      or app.is_audit_subject_visible(table_name, subject_id)
    )
  );
