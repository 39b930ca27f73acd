// Faults are paced by the workload's steps, not by time, so a slow machine still makes progress between them.

/** `recordStep(cluster)` counts one step of the workload, and injects the faults that are due. */
export function createInjector({ backend, report }, random) {
  let stepCount = 0;
  let isMailDown = false;
  let isStopped = false;

  function killServer(liveServers) {
    if (liveServers.length < 2) return;
    random.pickItem(liveServers).child.kill('SIGKILL');
    report.addCount('faults', 'SIGKILL');
  }

  // Any role may terminate its own backends. The filter matches one server process of this run's database.
  async function terminateConnections(liveServers) {
    const { rows } = await backend.db.raw(
      `select pg_terminate_backend(pid) as terminated from pg_stat_activity
       where datname = current_database() and usename = current_user and application_name = ?`,
      [random.pickItem(liveServers).name],
    );
    report.addCount('faults', 'database connection terminated', rows.filter((row) => row.terminated).length);
  }

  function toggleMail() {
    isMailDown = !isMailDown;
    backend.mail.setDown(isMailDown);
    if (isMailDown) report.addCount('faults', 'mail outage');
  }

  const schedules = [
    { inject: killServer, maxInterval: 150 },
    { inject: terminateConnections, maxInterval: 200 },
    { inject: toggleMail, maxInterval: 200 },
  ].map((schedule) => ({ ...schedule, dueStep: random.getInteger(1, schedule.maxInterval) }));

  return {
    async recordStep(cluster) {
      stepCount += 1;
      for (const schedule of schedules) {
        if (isStopped || stepCount < schedule.dueStep) continue;
        schedule.dueStep = stepCount + random.getInteger(1, schedule.maxInterval);
        await schedule.inject(cluster.getLiveServers());
      }
    },
    stopFaults() {
      isStopped = true;
      backend.mail.setDown(false);
    },
  };
}
