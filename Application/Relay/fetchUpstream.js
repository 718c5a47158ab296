/** Like fetch, but a status outside 2xx rejects with an error whose `code` is that status. */
export const fetchUpstream = async (url, options) => {
  const response = await fetch(url, { ...options, redirect: 'error' });
  if (response.ok) return response;
  await response.body?.cancel();
  throw Object.assign(new Error(`Upstream server responded with HTTP ${response.status}`), {
    code: response.status,
  });
};
