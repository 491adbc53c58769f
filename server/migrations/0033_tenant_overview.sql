-- What waits for the user in one of their tenants. It counts as the restricted role in that tenant's
-- request context, so the policies apply the user's role and scope there.
-- A count is null without the permission. The transaction keeps the context of the last call.
create function app.count_pending_work(
  session_id uuid, work_tenant_id uuid, out open_ticket_count bigint, out waiting_approval_count bigint
)
language plpgsql set role = firmstead_app as $$
declare
  member jsonb := app.begin_request(app.get_user_id(), session_id, work_tenant_id, app.get_current_time()) -> 'member';
begin
  if member is null then
    return;
  end if;

  if app.has_permission('tickets:view') then
    select count(*) into open_ticket_count from tickets where tenant_id = work_tenant_id and is_open;
  end if;

  -- Read from the role, because app.has_permission denies approving while the plan is expired.
  if member @> '{"role": {"system": true}}' or member @> '{"role": {"permissions": {"leave": ["approve"]}}}' then
    -- The scope is stated because a payroll role can read requests that it may not decide.
    select count(*) into waiting_approval_count
    from leave_requests
    where tenant_id = work_tenant_id and status = 'pending'
      and ((select app.has_full_scope('leave')) or employee_id = any ((select app.get_scoped_employee_ids('leave'))::uuid[]))
      and (employee_id is distinct from (select app.get_employee_id()) or (select app.is_sole_leave_approver()));
  end if;
end
$$;
