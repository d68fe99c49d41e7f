export function getCustomerDisplayName(customerName: string): string {
  return customerName || 'Guest';
}
