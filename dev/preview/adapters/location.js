const STATUSES_BY_ERROR_CODE = {1: 'denied', 2: 'servicesOff', 3: 'timeout'};

export const location = {
  getPosition: ({timeoutMs}) =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({coords}) =>
          resolve({status: 'granted', latitude: coords.latitude, longitude: coords.longitude}),
        error => resolve({status: STATUSES_BY_ERROR_CODE[error.code]}),
        {timeout: timeoutMs},
      ),
    ),
  async openSettings() {},
};
